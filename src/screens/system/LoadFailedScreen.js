import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import Notice from '@components/feedback/Notice';
import Screen from '@components/layout/Screen';
import {launchApp} from '@redux/thunks/launch';

const LoadFailedScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <Screen
      footer={
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          onPress={() => dispatch(launchApp())}
        />
      }>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('system.loadFailed.title')}
        message={t('system.loadFailed.message')}
      />
      <Notice
        tone="warning"
        icon="alert-outline"
        message={t('system.keepInstalled')}
      />
    </Screen>
  );
};

export default LoadFailedScreen;
