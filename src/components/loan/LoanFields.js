import {useTranslation} from 'react-i18next';

import FormField from '@components/inputs/FormField';
import Columns from '@components/layout/Columns';
import {useFormatters} from '@providers/FormattersProvider';

const MAX_NUMBER_LENGTH = 24;

/** The amount, rate and tenure of the enclosing formik form. */
const LoanFields = ({amountLabel, amountHint}) => {
  const {t} = useTranslation();
  const {currencySymbol} = useFormatters();
  return (
    <>
      <FormField
        name="loanAmount"
        label={amountLabel}
        hint={amountHint}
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
