import {FlatList} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

import PhotoTile from './PhotoTile';

/** A session's photos, newest first, in a row that scrolls to the screen's edges. */
const PhotoStrip = ({photos, sessionId}) => {
  const {tw} = useTheme();
  return (
    <FlatList
      horizontal
      data={[...photos].reverse()}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4 grow-0`}
      contentContainerStyle={tw`gap-1.5 px-4`}
      renderItem={({item}) => (
        <PhotoTile photo={item} sessionId={sessionId} style={tw`w-19`} />
      )}
    />
  );
};

export default PhotoStrip;
