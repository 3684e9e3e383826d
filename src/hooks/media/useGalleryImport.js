import {useState} from 'react';

import {useGateDeferral} from '@hooks/useGateDeferral';
import {useSheetAction} from '@hooks/useSheetAction';
import {useServices} from '@providers/ServicesProvider';

import {useSavePhoto} from './useSavePhoto';

/**
 * `importPhotos(tags)` opens the picker and saves each image, continuing after a failure.
 * `progress` is `{totalCount, savedCount, failedCount}`, or null before the first image.
 */
export const useGalleryImport = ({caseId, sessionId}) => {
  const {pickers} = useServices();
  const savePhoto = useSavePhoto();
  const [progress, setProgress] = useState(null);

  const [importPhotos, isImporting, error] = useSheetAction(async tags => {
    setProgress(null);
    const sourceUris = await pickers.pickImages();
    if (sourceUris.length === 0) {
      return;
    }

    const errors = [];
    let savedCount = 0;
    const reportProgress = () =>
      setProgress({
        totalCount: sourceUris.length,
        savedCount,
        failedCount: errors.length,
      });
    reportProgress();
    // One at a time, since each decoded image takes tens of megabytes.
    for (const sourceUri of sourceUris) {
      try {
        await savePhoto({
          ...tags,
          sourceUri,
          caseId,
          sessionId,
          source: 'gallery',
        });
        savedCount += 1;
      } catch (saveError) {
        errors.push(saveError);
      }
      reportProgress();
    }

    if (errors.length > 0) {
      throw errors[0];
    }
  });

  useGateDeferral(isImporting || progress !== null);

  return {importPhotos, isImporting, progress, error};
};
