import {useTranslation} from 'react-i18next';

import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';

const CrashScreen = ({onRestart}) => {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <Button
          label={t('system.crash.restart')}
          icon="restart"
          onPress={onRestart}
        />
      }>
      <EmptyState
        icon="alert-outline"
        tone="warning"
        title={t('system.crash.title')}
        message={t('system.crash.message')}
      />
    </Screen>
  );
};

export default CrashScreen;
