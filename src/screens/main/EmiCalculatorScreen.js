import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Button from '@components/buttons/Button';
import LockNotice from '@components/caseDetail/LockNotice';
import ScreenHeader from '@components/headers/ScreenHeader';
import Screen from '@components/layout/Screen';
import EmiResultCard from '@components/loan/EmiResultCard';
import LoanFields from '@components/loan/LoanFields';
import TenurePresets from '@components/loan/TenurePresets';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import {useEmiForm} from '@hooks/forms/useEmiForm';
import {selectLockReason} from '@redux/selectors/cases';

const EmiCalculatorScreen = ({loanCase}) => {
  const {t} = useTranslation();
  const {form, terms, isSaving} = useEmiForm(loanCase);
  const lockReason = useSelector(state => selectLockReason(state, loanCase.id));
  return (
    <Screen
      header={
        <ScreenHeader title={t('emi.title')} subtitle={loanCase.borrowerName} />
      }
      bottomBar={<ActiveVisitBar />}
      footer={
        lockReason === null && (
          <Button
            label={t('emi.copyToCase')}
            isDisabled={terms === null}
            isLoading={isSaving}
            onPress={form.submitForm}
          />
        )
      }>
      <EmiResultCard terms={terms} />
      <FormikProvider value={form}>
        <LoanFields amountLabel={t('emi.principal')} />
        <TenurePresets />
      </FormikProvider>
      <LockNotice caseId={loanCase.id} />
    </Screen>
  );
};

export default EmiCalculatorScreen;
