import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import Notice from '@components/feedback/Notice';
import Screen from '@components/layout/Screen';
import {useAppStore} from '@hooks/useAppStore';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectAppVersion} from '@redux/selectors/app';
import {selectUnsentJobCount} from '@redux/selectors/jobs';

/** `reason` is 'belowMinimum', or 'newerFormat' when a later version wrote the stored data. */
const UpdateRequiredScreen = ({reason}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {device} = useServices();
  const {hasStore, openStore} = useAppStore();
  const version = useSelector(selectAppVersion);
  const unsentJobCount = useSelector(selectUnsentJobCount);

  return (
    <Screen
      footer={
        hasStore && (
          <Button
            label={t(`system.update.openStore.${device.platform}`)}
            icon="open-in-new"
            onPress={openStore}
          />
        )
      }>
      <EmptyState
        icon="cellphone-arrow-down"
        title={t('system.update.required')}
        message={t(`system.update.${reason}`)}
      />
      {!hasStore && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t('system.update.askAdministrator')}
        />
      )}
      {(unsentJobCount > 0 || reason === 'newerFormat') && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={
            unsentJobCount > 0
              ? t('uploads.pendingCount', {count: unsentJobCount})
              : undefined
          }
          message={t('system.keepInstalled')}
        />
      )}
      <AppText variant="caption" color="textMuted" style={tw`text-center`}>
        {t('system.update.installedVersion', {version})}
      </AppText>
    </Screen>
  );
};

export default UpdateRequiredScreen;
