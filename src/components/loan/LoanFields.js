import {useField} from 'formik';
import {useTranslation} from 'react-i18next';

import FormField from '@components/inputs/FormField';
import Columns from '@components/layout/Columns';
import {useFormOptions} from '@hooks/forms/useFormOptions';
import {useFormatters} from '@providers/FormattersProvider';
import {parseLoanField} from '@utils/caseForm';

const MAX_NUMBER_LENGTH = 24;

/** The amount, rate and tenure of the enclosing formik form. */
const LoanFields = ({amountLabel}) => {
  const {t} = useTranslation();
  const {currencySymbol, formatNumber} = useFormatters();
  const {decimalSeparator} = useFormOptions();
  const [{value: amountText}] = useField('loanAmount');
  const amount = parseLoanField('loanAmount', amountText, decimalSeparator);
  return (
    <>
      <FormField
        name="loanAmount"
        label={amountLabel}
        displayValue={amount && formatNumber(amount)}
        suffix={currencySymbol}
        inputMode="decimal"
        maxLength={MAX_NUMBER_LENGTH}
      />
      <Columns>
        <FormField
          name="ratePct"
          label={t('loan.rate')}
          suffix="%"
          inputMode="decimal"
          maxLength={MAX_NUMBER_LENGTH}
        />
        <FormField
          name="tenureMonths"
          label={t('loan.tenure')}
          suffix={t('loan.months')}
          inputMode="numeric"
          maxLength={MAX_NUMBER_LENGTH}
        />
      </Columns>
    </>
  );
};

export default LoanFields;
