import {Image, View} from 'react-native';

import Icon from '@components/base/Icon';
import {useThumbnailUri} from '@hooks/data/useMediaUri';
import {useTheme} from '@providers/ThemeProvider';

/** A photo's square thumbnail. Without `size`, it takes its parent's width. */
const MediaThumbnail = ({media, size = '100%'}) => {
  const {tw} = useTheme();
  const {uri, error} = useThumbnailUri(media);
  return (
    <View
      aria-hidden
      style={[
        tw`aspect-square items-center justify-center overflow-hidden rounded-control bg-neutralTint`,
        {width: size},
      ]}>
      {uri ? (
        <Image source={{uri}} style={tw`absolute inset-0`} />
      ) : (
        <Icon
          name={error ? 'cloud-off-outline' : 'image-outline'}
          size={22}
          color="textMuted"
        />
      )}
    </View>
  );
};

export default MediaThumbnail;
