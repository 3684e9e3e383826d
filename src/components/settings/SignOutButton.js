import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {selectUnsentJobCount} from '@redux/selectors/jobs';
import {selectRunningSession} from '@redux/selectors/visit';
import {signOut} from '@redux/thunks/auth';
import {showToast} from '@utils/toasts';

const SignOutButton = ({style}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const unsentJobCount = useSelector(selectUnsentJobCount);
  const isVisitRunning = useSelector(selectRunningSession) !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentJobs = unsentJobCount > 0;

  const [confirmSignOut, isSigningOut] = useAsyncAction(() => {
    setIsConfirming(false);
    return dispatch(signOut());
  });

  const handlePress = () =>
    isVisitRunning
      ? showToast(t('settings.signOut.visitRunning'), 'info')
      : setIsConfirming(true);

  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        icon="logout"
        variant={isVisitRunning ? 'unavailable' : 'danger'}
        isLoading={isSigningOut}
        style={style}
        onPress={handlePress}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirming}
        title={t('settings.signOut.title')}
        message={t(
          hasUnsentJobs
            ? 'settings.signOut.unsentMessage'
            : 'settings.signOut.message',
        )}
        confirmLabel={t(
          hasUnsentJobs
            ? 'settings.signOut.confirmUnsent'
            : 'settings.signOut.confirm',
        )}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}>
        {hasUnsentJobs && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            message={t('uploads.pendingCount', {count: unsentJobCount})}
          />
        )}
      </ConfirmationSheet>
    </>
  );
};

export default SignOutButton;
