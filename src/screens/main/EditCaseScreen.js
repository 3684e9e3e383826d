import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';

import Button from '@components/buttons/Button';
import LockNotice from '@components/caseDetail/LockNotice';
import Notice from '@components/feedback/Notice';
import OfflineBanner from '@components/feedback/OfflineBanner';
import ScreenHeader from '@components/headers/ScreenHeader';
import FieldError from '@components/inputs/FieldError';
import FormField from '@components/inputs/FormField';
import Screen from '@components/layout/Screen';
import LoanFields from '@components/loan/LoanFields';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import {calculateCaseEmi} from '@domain/emi';
import {TEXT_LIMITS} from '@domain/loanFields';
import {useCaseForm} from '@hooks/forms/useCaseForm';
import {useFormatters} from '@providers/FormattersProvider';

const MAX_PHONE_LENGTH = 32;

const EditCaseScreen = ({loanCase}) => {
  const {t} = useTranslation();
  const {formatExactMoney} = useFormatters();
  const {form, terms, isSaving, ...discard} = useCaseForm(loanCase);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('loan.editTitle')}
          subtitle={loanCase.borrowerName}
        />
      }
      bottomBar={<ActiveVisitBar />}
      footer={
        <>
          {/* The invalid field can be scrolled out of view. */}
          {form.submitCount > 0 && !form.isValid && (
            <FieldError message={t('loan.error.summary')} />
          )}
          <Button
            label={t('loan.save')}
            isLoading={isSaving}
            onPress={form.submitForm}
          />
        </>
      }>
      <OfflineBanner />
      <LockNotice caseId={loanCase.id} />
      <FormikProvider value={form}>
        <FormField
          name="borrowerName"
          label={t('loan.borrowerName')}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={TEXT_LIMITS.name}
        />
        <FormField
          name="borrowerPhone"
          label={t('loan.borrowerPhone')}
          inputMode="tel"
          maxLength={MAX_PHONE_LENGTH}
        />
        <FormField
          name="dealNumber"
          label={t('loan.dealNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={TEXT_LIMITS.dealNumber}
        />
        <LoanFields amountLabel={t('caseDetail.loan.amount')} />
      </FormikProvider>
      {terms && (
        <Notice
          tone="info"
          icon="calculator-variant-outline"
          message={t('loan.emiPreview', {
            amount: formatExactMoney(calculateCaseEmi(terms)),
          })}
        />
      )}
      <ConfirmationSheet
        isDestructive
        isOpen={discard.isConfirmingDiscard}
        title={t('loan.discard.title')}
        message={t('loan.discard.message')}
        confirmLabel={t('loan.discard.confirm')}
        cancelLabel={t('loan.discard.cancel')}
        onConfirm={discard.discardChanges}
        onClose={discard.keepEditing}
      />
    </Screen>
  );
};

export default EditCaseScreen;
