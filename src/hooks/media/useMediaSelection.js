import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectCaseMedia} from '@redux/selectors/evidence';
import {selectRunningSession} from '@redux/selectors/visit';
import {filterMedia, sortPhotosBySection} from '@utils/filterMedia';

/** Lists a case's deletable media as `items`, and tracks which of them are selected. */
export const useMediaSelection = caseId => {
  const media = useSelector(state => selectCaseMedia(state, caseId));
  const runningSessionId = useSelector(selectRunningSession)?.id;
  const [selectedIds, setSelectedIds] = useState([]);

  const items = [
    ...sortPhotosBySection(filterMedia(media, 'photo')),
    ...filterMedia(media, 'document'),
    ...filterMedia(media, 'audio').filter(
      audio => audio.sessionId !== runningSessionId,
    ),
  ];
  const selectedItems = items.filter(item => selectedIds.includes(item.id));
  const areAllSelected = selectedItems.length === items.length;

  const toggleItem = useCallback(
    mediaId =>
      setSelectedIds(ids =>
        ids.includes(mediaId)
          ? ids.filter(id => id !== mediaId)
          : [...ids, mediaId],
      ),
    [],
  );
  const toggleAll = () =>
    setSelectedIds(areAllSelected ? [] : items.map(item => item.id));

  return {items, selectedItems, areAllSelected, toggleItem, toggleAll};
};
