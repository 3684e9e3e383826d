import {useTranslation} from 'react-i18next';

import ScreenHeader from '@components/headers/ScreenHeader';
import Screen from '@components/layout/Screen';
import PermissionCard from '@components/settings/PermissionCard';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import {PERMISSION_ICONS, PERMISSION_NAMES} from '@constants/permissions';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useIsBatteryOptimized} from '@hooks/useIsBatteryOptimized';
import {usePermissions} from '@hooks/usePermissions';
import {useServices} from '@providers/ServicesProvider';

const PermissionsScreen = () => {
  const {t} = useTranslation();
  const {battery} = useServices();
  const {statuses, canPrompt, request} = usePermissions(PERMISSION_NAMES);
  const isBatteryOptimized = useIsBatteryOptimized();
  const [requestPermission] = useAsyncAction(request);
  const [openBatterySettings] = useAsyncAction(() => battery.openSettings());

  return (
    <Screen
      header={<ScreenHeader title={t('settings.permissions.title')} />}
      bottomBar={<ActiveVisitBar />}>
      {statuses &&
        PERMISSION_NAMES.map(name => (
          <PermissionCard
            key={name}
            name={name}
            icon={PERMISSION_ICONS[name]}
            status={statuses[name]}
            canPrompt={canPrompt(name)}
            onResolve={() => requestPermission(name)}
          />
        ))}
      {isBatteryOptimized && (
        <PermissionCard
          name="battery"
          icon="battery-alert-variant-outline"
          status="restricted"
          onResolve={openBatterySettings}
        />
      )}
    </Screen>
  );
};

export default PermissionsScreen;
