import {View} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

import PhotoTile from './PhotoTile';

/** Two rows bound the number of mounted images. The last tile opens the rest in the viewer. */
const MAX_TILE_COUNT = 8;

const PhotoGrid = ({photos, sessionId}) => {
  const {tw} = useTheme();
  const hiddenCount = photos.length - MAX_TILE_COUNT;
  return (
    <View style={tw`-m-[3px] flex-row flex-wrap`}>
      {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
        <View key={photo.id} style={tw`w-1/4 p-[3px]`}>
          <PhotoTile
            photo={photo}
            sessionId={sessionId}
            overflowCount={
              hiddenCount > 0 && index === MAX_TILE_COUNT - 1
                ? hiddenCount + 1
                : 0
            }
          />
        </View>
      ))}
    </View>
  );
};

export default PhotoGrid;
