import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Touchable from '@components/base/Touchable';
import TextButton from '@components/buttons/TextButton';
import PhotoTile from '@components/media/PhotoTile';
import {useTheme} from '@providers/ThemeProvider';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {filterMedia} from '@utils/filterMedia';

/** The session's latest photo, the shutter and Done. */
const ShutterRow = ({session, isReady, isBusy, onShutterPress}) => {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const navigation = useNavigation();
  const media = useSelector(state => selectCaseMedia(state, session.caseId));
  const photos = filterMedia(media, 'photo', session.id);
  return (
    <View style={tw`flex-row items-center px-2`}>
      <View style={tw`flex-1 items-start`}>
        {photos.length > 0 && (
          <View>
            <PhotoTile
              photo={photos.at(-1)}
              sessionId={session.id}
              style={tw`w-14`}
            />
            <AppText
              aria-live="polite"
              aria-label={t('media.photoCount', {count: photos.length})}
              variant="label"
              color="onFill"
              allowFontScaling={false}
              style={tw`absolute -right-2 -top-2 min-w-5.5 overflow-hidden rounded-full bg-primary px-1.5 py-0.5 text-center`}>
              {photos.length}
            </AppText>
          </View>
        )}
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={isBusy}
        disabled={!isReady || isBusy}
        style={tw.style(
          'h-19 w-19 rounded-full border-4 border-onFill p-1',
          !isReady && 'opacity-40',
        )}
        onPress={onShutterPress}>
        <View style={tw`flex-1 justify-center rounded-full bg-onFill`}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
        </View>
      </Touchable>
      <View style={tw`flex-1 items-end pr-2`}>
        <TextButton
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
};

export default ShutterRow;
