import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import Button from '@components/buttons/Button';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {selectForwardState} from '@redux/selectors/cases';
import {forwardCase} from '@redux/thunks/cases';
import {retryJobs} from '@redux/thunks/uploads';
import {showToast} from '@utils/toasts';

import ForwardStatus from './ForwardStatus';

const BLOCKED_MESSAGE_KEYS = {
  uploadsPending: 'errors.uploads_pending',
  evidenceMissing: 'errors.evidence_missing',
  visitRunning: 'errors.visit_running',
};

/** A completed case's forward status and button. */
const ForwardPanel = ({loanCase: {id: caseId, borrowerName}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const forwardState = useSelector(state => selectForwardState(state, caseId));
  const [isConfirming, setIsConfirming] = useState(false);
  const {status, forwardJob} = forwardState;
  const blockedMessageKey = BLOCKED_MESSAGE_KEYS[status];

  const [forward] = useAsyncAction(async () => {
    setIsConfirming(false);
    // A refused forward is replaced, so that the case is checked again.
    const isRetry = status === 'failed' && !forwardJob.isRefused;
    await dispatch(isRetry ? retryJobs([forwardJob.id]) : forwardCase(caseId));
  });

  const handlePress = () =>
    blockedMessageKey
      ? showToast(t(blockedMessageKey), 'info')
      : setIsConfirming(true);

  return (
    <>
      <ForwardStatus caseId={caseId} forwardState={forwardState} />
      {status !== 'queued' && (
        <Button
          label={t('lists.forward.action')}
          icon="send-outline"
          variant={blockedMessageKey ? 'unavailable' : 'primary'}
          onPress={handlePress}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('lists.forward.confirmTitle')}
        message={t('lists.forward.confirmMessage', {name: borrowerName})}
        confirmLabel={t('lists.forward.confirm')}
        onConfirm={forward}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default ForwardPanel;
