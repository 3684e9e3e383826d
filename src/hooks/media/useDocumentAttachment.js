import {useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {object, string} from 'yup';

import {TEXT_LIMITS} from '@domain/loanFields';
import {useGateDeferral} from '@hooks/useGateDeferral';
import {useSheetAction} from '@hooks/useSheetAction';
import {useServices} from '@providers/ServicesProvider';
import {attachDocument, pickDocument} from '@redux/thunks/capture';
import {showToast} from '@utils/toasts';

const suggestTitle = file =>
  (file?.name ?? '').replace(/\.\w+$/, '').slice(0, TEXT_LIMITS.title);

/** Picks a file, and attaches it under the form's `title`. */
export const useDocumentAttachment = ({caseId, sessionId, onAttached}) => {
  const {t} = useTranslation();
  const {files} = useServices();
  const dispatch = useDispatch();
  const [file, setFile] = useState(null);

  // The system clears temporary files eventually, so a failure here needs no report.
  useEffect(
    () => () => {
      if (file) {
        files.discard(file.uri).catch(() => {});
      }
    },
    [file, files],
  );

  const pick = async () => {
    const pickedFile = await dispatch(pickDocument());
    if (pickedFile) {
      setFile(pickedFile);
      if (form.values.title === suggestTitle(file)) {
        await form.setFieldValue('title', suggestTitle(pickedFile));
      }
    }
  };

  const attach = async title => {
    try {
      await dispatch(
        attachDocument({document: file, title, caseId, sessionId}),
      );
    } catch (saveError) {
      // The failed save may have moved the temporary file, so it must be picked again.
      setFile(null);
      throw saveError;
    }
    onAttached();
    showToast(t('media.document.attached'));
  };

  const [runStep, isRunning, error] = useSheetAction(step => step());

  const form = useFormik({
    initialValues: {title: ''},
    validationSchema: object({
      title: string().trim().required(t('media.document.titleRequired')),
    }),
    onSubmit: ({title}) => runStep(() => attach(title.trim())),
  });

  const hasTypedTitle = !['', suggestTitle(file)].includes(form.values.title);
  useGateDeferral(isRunning || file !== null || hasTypedTitle);

  return {
    form,
    file,
    hasTypedTitle,
    pickFile: () => runStep(pick),
    isRunning,
    error,
  };
};
