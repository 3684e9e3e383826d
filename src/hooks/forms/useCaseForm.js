import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {EDITABLE_FIELDS} from '@domain/loanFields';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useGateDeferral} from '@hooks/useGateDeferral';
import {editCase} from '@redux/thunks/cases';
import {
  createCaseSchema,
  parseCaseValues,
  parseLoanValues,
  toCaseValues,
} from '@utils/caseForm';
import {pickFields} from '@utils/collections';
import {showToast} from '@utils/toasts';

import {useFormOptions} from './useFormOptions';

/** The form of a case's editable fields. Leaving with changes sets `isConfirmingDiscard`. */
export const useCaseForm = loanCase => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const options = useFormOptions();
  const {t, decimalSeparator} = options;
  const [initialCase] = useState(loanCase);
  const [blockedAction, setBlockedAction] = useState(null);
  const [isSaved, setIsSaved] = useState(false);

  // Comparing with `initialCase` keeps the changes that a sync makes to the other fields.
  const [save, isSaving] = useAsyncAction(async values => {
    const fields = parseCaseValues(values, decimalSeparator);
    const changedNames = EDITABLE_FIELDS.filter(
      name => fields[name] !== initialCase[name],
    );
    await dispatch(editCase(loanCase.id, pickFields(fields, changedNames)));
    showToast(t('loan.saved'));
    setIsSaved(true);
  });

  const form = useFormik({
    initialValues: toCaseValues(initialCase, decimalSeparator),
    validationSchema: createCaseSchema(options),
    onSubmit: save,
  });

  const hasUnsavedChanges = form.dirty && !isSaved;
  useGateDeferral(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {
    form,
    terms: parseLoanValues(form.values, decimalSeparator),
    isSaving,
    isConfirmingDiscard: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
};
