import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import TextField from '@components/inputs/TextField';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {TEXT_LIMITS} from '@domain/loanFields';
import {useSheetAction} from '@hooks/useSheetAction';
import {selectDraftNotes} from '@redux/selectors/visit';
import {endVisit, saveDraftNotes} from '@redux/thunks/visit';
import {showErrorToast, showToast} from '@utils/toasts';

/** Closing the confirmation stores the notes as a draft, which persists across navigation and a process kill. */
const EndVisitButton = ({isStopped, hasPhotos}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [notes, setNotes] = useState(useSelector(selectDraftNotes));
  const [end, isEnding, error] = useSheetAction(async () => {
    await dispatch(endVisit(notes));
    showToast(t('visit.end.saved'));
  });

  const closeSheet = () => {
    if (!isEnding) {
      setIsConfirming(false);
      dispatch(saveDraftNotes(notes)).catch(showErrorToast);
    }
  };

  return (
    <>
      <Button
        label={t('visit.end.action')}
        icon="stop-circle-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirming}
        isLoading={isEnding}
        title={t('visit.end.title')}
        message={t('visit.end.message')}
        confirmLabel={t('visit.end.confirm')}
        cancelLabel={t(isStopped ? 'common.close' : 'visit.end.keepRecording')}
        onConfirm={end}
        onClose={closeSheet}>
        <ErrorNotice error={error} />
        {!hasPhotos && (
          <Notice
            tone="warning"
            icon="camera-outline"
            message={t('visit.end.noPhotos')}
          />
        )}
        <TextField
          multiline
          label={t('visit.end.notes')}
          placeholder={t('visit.end.notesPlaceholder')}
          maxLength={TEXT_LIMITS.notes}
          value={notes}
          onChangeText={setNotes}
        />
      </ConfirmationSheet>
    </>
  );
};

export default EndVisitButton;
