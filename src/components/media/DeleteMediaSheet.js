import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {listMissingEvidence} from '@domain/caseStatus';
import {useSheetAction} from '@hooks/useSheetAction';
import {selectCaseMedia, selectCaseSessions} from '@redux/selectors/evidence';
import {deleteMedia} from '@redux/thunks/media';
import {showToast} from '@utils/toasts';

/** Returns which of 'audio' and 'photo' the case has now, and would lack without `mediaIds`. */
const useLostEvidence = (caseId, mediaIds) => {
  const sessions = useSelector(state => selectCaseSessions(state, caseId));
  const media = useSelector(state => selectCaseMedia(state, caseId));
  const missingNow = listMissingEvidence({sessions, media});
  return listMissingEvidence({
    sessions,
    media: media.filter(item => !mediaIds.includes(item.id)),
  }).filter(kind => !missingNow.includes(kind));
};

/** Confirms and deletes `mediaItems`. `onDeleted` also has to close the sheet. */
const DeleteMediaSheet = ({caseId, mediaItems, onDeleted, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const mediaIds = mediaItems.map(media => media.id);
  const lostEvidence = useLostEvidence(caseId, mediaIds);
  const subject = mediaIds.length === 1 ? mediaItems[0].kind : 'selection';
  const count = mediaIds.length;

  const [confirm, isDeleting, error] = useSheetAction(async () => {
    await dispatch(deleteMedia(caseId, mediaIds));
    onDeleted();
    showToast(t(`media.delete.done.${subject}`, {count}));
  });

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      isLoading={isDeleting}
      title={t(`media.delete.question.${subject}`, {count})}
      message={t('media.delete.message', {count})}
      confirmLabel={t('media.delete.confirm')}
      onConfirm={confirm}
      onClose={onClose}>
      {lostEvidence.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t(`media.delete.loses.${lostEvidence.join('_')}`)}
        />
      )}
      <ErrorNotice error={error} />
    </ConfirmationSheet>
  );
};

export default DeleteMediaSheet;
