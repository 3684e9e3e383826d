import {useTranslation} from 'react-i18next';

import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import {useSheetAction} from '@hooks/useSheetAction';

/** Requests the first missing permission, or opens the system settings that grant it. */
const PermissionButtons = ({permissions}) => {
  const {t} = useTranslation();
  const {missingName, statuses} = permissions;
  const canPrompt = permissions.canPrompt(missingName);
  const [request, isRunning, error] = useSheetAction(permissions.request);
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(canPrompt ? 'permission.continue' : 'common.openSettings')}
        isLoading={isRunning}
        onPress={() => request(missingName)}
      />
      {/* Android's quick settings switch location on without changing the app state. */}
      {statuses[missingName] === 'servicesOff' && (
        <Button
          label={t('permission.checkAgain')}
          variant="secondary"
          onPress={() => permissions.refresh()}
        />
      )}
    </>
  );
};

export default PermissionButtons;
