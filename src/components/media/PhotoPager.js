import {useCallback, useState} from 'react';
import {Image, View} from 'react-native';
import {Gallery} from 'react-native-zoom-toolkit';

import {useMediaUri, useThumbnailUri} from '@hooks/data/useMediaUri';
import {useTheme} from '@providers/ThemeProvider';
import {describeMedia} from '@utils/describeMedia';

const getPhotoKey = photo => photo.id;

/** Shows the thumbnail until the full file is there. Only the current page downloads it. */
const PhotoPage = ({photo, isCurrent, size}) => {
  const {tw} = useTheme();
  const thumbnail = useThumbnailUri(photo);
  const file = useMediaUri(photo, {isEnabled: isCurrent});
  const renderImage = uri =>
    uri && (
      <Image source={{uri}} resizeMode="contain" style={tw`absolute inset-0`} />
    );
  return (
    <View
      accessible
      role="img"
      aria-label={describeMedia(photo).title}
      aria-hidden={!isCurrent}
      style={size}>
      {renderImage(thumbnail.uri)}
      {renderImage(file.uri)}
    </View>
  );
};

/** Swipes between `photos`, and zooms by pinch or double tap. Its `ref` has `setIndex(index)`. */
const PhotoPager = ({ref, photos, index, onIndexChange}) => {
  const {tw} = useTheme();
  const [size, setSize] = useState(null);
  // Gallery renders its items again only when `renderItem` changes.
  const renderItem = useCallback(
    (_, pageIndex) => (
      <PhotoPage
        photo={photos[pageIndex]}
        isCurrent={pageIndex === index}
        size={size}
      />
    ),
    [index, photos, size],
  );
  return (
    <View
      style={tw`flex-1`}
      onLayout={({nativeEvent: {layout}}) =>
        setSize({width: layout.width, height: layout.height})
      }>
      <Gallery
        // Gallery keeps its own index, which a deletion can put out of range.
        key={photos.length}
        ref={ref}
        data={photos}
        keyExtractor={getPhotoKey}
        renderItem={renderItem}
        initialIndex={index}
        windowSize={3}
        gap={16}
        maxScale={4}
        onIndexChange={onIndexChange}
      />
    </View>
  );
};

export default PhotoPager;
