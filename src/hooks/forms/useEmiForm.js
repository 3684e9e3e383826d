import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useDispatch} from 'react-redux';

import {useAsyncAction} from '@hooks/useAsyncAction';
import {editCase} from '@redux/thunks/cases';
import {createLoanSchema, parseLoanValues, toLoanValues} from '@utils/caseForm';
import {showToast} from '@utils/toasts';

import {useFormOptions} from './useFormOptions';

/** Errors show while typing, since they explain why the results are blank. */
const ALL_TOUCHED = {loanAmount: true, ratePct: true, tenureMonths: true};

/** The calculator's form. `terms` is null while it is invalid. Submitting saves them to the case. */
export const useEmiForm = loanCase => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const options = useFormOptions();
  const {t, decimalSeparator} = options;

  const [save, isSaving] = useAsyncAction(async values => {
    await dispatch(
      editCase(loanCase.id, parseLoanValues(values, decimalSeparator)),
    );
    showToast(t('emi.copiedToCase'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const form = useFormik({
    initialValues: toLoanValues(loanCase, decimalSeparator),
    initialTouched: ALL_TOUCHED,
    validationSchema: createLoanSchema(options),
    onSubmit: save,
  });

  return {
    form,
    terms: parseLoanValues(form.values, decimalSeparator),
    isSaving,
  };
};
