import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';

import InfoRow from '@components/base/InfoRow';
import Touchable from '@components/base/Touchable';
import {useOpenDocument} from '@hooks/media/useOpenDocument';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectMediaUploadState} from '@redux/selectors/jobs';
import {describeMedia} from '@utils/describeMedia';

import DeleteMediaButton from './DeleteMediaButton';

const DocumentRow = ({media, canDelete}) => {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const {formatSize} = useFormatters();
  const [open, isOpening] = useOpenDocument(media);
  const uploadState = useSelector(state =>
    selectMediaUploadState(state, media),
  );
  const caption = `${formatSize(media.sizeBytes)} · ${t(`media.uploadState.${uploadState}`)}`;
  return (
    <View style={tw`flex-row items-center`}>
      <Touchable
        aria-busy={isOpening}
        style={tw`min-h-12 flex-1 justify-center`}
        onPress={open}>
        <InfoRow
          {...describeMedia(media)}
          tone={uploadState === 'failed' ? 'danger' : 'info'}
          caption={caption}>
          {isOpening && <ActivityIndicator aria-hidden color={colors.info} />}
        </InfoRow>
      </Touchable>
      {canDelete && (
        <DeleteMediaButton media={media} hasOutline={false} style={tw`-mr-3`} />
      )}
    </View>
  );
};

export default DocumentRow;
