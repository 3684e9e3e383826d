import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '@components/buttons/IconButton';
import ScreenHeader from '@components/headers/ScreenHeader';
import DarkScreen from '@components/layout/DarkScreen';
import Screen from '@components/layout/Screen';
import DeleteMediaButton from '@components/media/DeleteMediaButton';
import PhotoDetails from '@components/media/PhotoDetails';
import PhotoPager from '@components/media/PhotoPager';
import {useCaseMedia} from '@hooks/data/useCaseMedia';
import {useTheme} from '@providers/ThemeProvider';
import {describeMedia} from '@utils/describeMedia';
import {filterMedia, sortPhotosBySection} from '@utils/filterMedia';

const PhotoViewer = ({loanCase, photos, initialId}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const pagerRef = useRef(null);
  const [pagerIndex, setPagerIndex] = useState(() =>
    photos.findIndex(({id}) => id === initialId),
  );
  // After a deletion, the next photo takes the index, or else the previous one is shown.
  const index = Math.max(0, Math.min(pagerIndex, photos.length - 1));
  const photo = photos[index];

  // Screen readers cannot swipe the pager.
  const renderStepButton = (direction, nextIndex, edge) =>
    photos[nextIndex] && (
      <IconButton
        icon={`chevron-${edge}`}
        label={t(`media.viewer.${direction}`)}
        style={tw`absolute top-1/2 -mt-6 ${edge}-3.5`}
        onPress={() => {
          pagerRef.current.setIndex(nextIndex);
          setPagerIndex(nextIndex);
        }}
      />
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={describeMedia(photo).title}
          subtitle={t('media.viewer.position', {
            number: index + 1,
            total: photos.length,
          })}>
          <DeleteMediaButton key={photo.id} media={photo} color="text" />
        </ScreenHeader>
      }
      footer={<PhotoDetails loanCase={loanCase} photo={photo} />}>
      <View style={tw`flex-1`}>
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          index={index}
          onIndexChange={setPagerIndex}
        />
        {renderStepButton('previous', index - 1, 'left')}
        {renderStepButton('next', index + 1, 'right')}
      </View>
    </Screen>
  );
};

const PhotoViewerScreen = ({loanCase, navigation, route}) => {
  const {mediaId, sessionId} = route.params;
  const {media} = useCaseMedia(loanCase.id);
  const photos = sortPhotosBySection(filterMedia(media, 'photo', sessionId));
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  return (
    <DarkScreen>
      {!isEmpty && (
        <PhotoViewer loanCase={loanCase} photos={photos} initialId={mediaId} />
      )}
    </DarkScreen>
  );
};

export default PhotoViewerScreen;
