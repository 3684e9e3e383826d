import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ScreenHeader from '@components/headers/ScreenHeader';
import Screen from '@components/layout/Screen';

/** Replaces a screen whose case has left this phone. */
const MissingCase = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="account-arrow-right-outline"
        title={t('caseDetail.missing.title')}
        message={t('caseDetail.missing.message')}>
        <Button
          label={t('caseDetail.missing.action')}
          onPress={() => navigation.popToTop()}
        />
      </EmptyState>
    </Screen>
  );
};

export default MissingCase;
