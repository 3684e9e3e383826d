import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';
import SectionCard from '@components/cards/SectionCard';
import SectionLabel from '@components/headers/SectionLabel';
import {useTheme} from '@providers/ThemeProvider';
import {groupPhotosBySection} from '@utils/filterMedia';

import GalleryImportSheet from './GalleryImportSheet';
import PhotoGrid from './PhotoGrid';

/** Photos by section. With `importSession`, it offers a gallery import into that session. */
const PhotosCard = ({photos, sessionId, importSession, action}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  // The sheet stays open to report its result when a sync locks the case during an import.
  const [sheetSession, setSheetSession] = useState(null);
  return (
    <SectionCard title={t('media.photos')} action={action}>
      {photos.length === 0 && (
        <AppText color="textMuted">{t('media.noPhotos')}</AppText>
      )}
      {groupPhotosBySection(photos).map(group => (
        <View key={group.section} style={tw`gap-2`}>
          <SectionLabel>
            {t(`common.section.${group.section}`)} · {group.photos.length}
          </SectionLabel>
          <PhotoGrid photos={group.photos} sessionId={sessionId} />
        </View>
      ))}
      {importSession && (
        <Button
          label={t('media.gallery.title')}
          icon="image-multiple-outline"
          variant="secondary"
          onPress={() => setSheetSession(importSession)}
        />
      )}
      {sheetSession && (
        <GalleryImportSheet
          caseId={sheetSession.caseId}
          sessionId={sheetSession.id}
          onClose={() => setSheetSession(null)}
        />
      )}
    </SectionCard>
  );
};

export default PhotosCard;
