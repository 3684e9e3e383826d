import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Notice from '@components/feedback/Notice';
import {selectLockReason} from '@redux/selectors/cases';

const LOCK_STYLES = {
  forwarded: {tone: 'info', icon: 'lock-outline'},
  forwardQueued: {tone: 'info', icon: 'lock-outline'},
  accepted: {tone: 'success', icon: 'check-decagram-outline'},
  reassigned: {tone: 'warning', icon: 'account-arrow-right-outline'},
};

/** Says why a case is read-only. Renders nothing while it is editable. */
const LockNotice = ({caseId}) => {
  const {t} = useTranslation();
  const lockReason = useSelector(state => selectLockReason(state, caseId));
  return (
    lockReason && (
      <Notice
        {...LOCK_STYLES[lockReason]}
        title={t(`caseDetail.lock.${lockReason}.title`)}
        message={t(`caseDetail.lock.${lockReason}.message`)}
      />
    )
  );
};

export default LockNotice;
