import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';

import {SCREENS} from '@constants/screens';
import {normalizePhone} from '@domain/phone';
import {selectOfficer} from '@redux/selectors/app';
import {formatPhone} from '@utils/formatPhone';
import {getSignInErrorMessage} from '@utils/getSignInErrorMessage';

import {useRequestCode} from './data/useSignIn';

const createSchema = t =>
  object({
    phone: string()
      .required(t('auth.signIn.phoneRequired'))
      .test(
        'e164',
        t('auth.signIn.phoneInvalid'),
        text => !text || normalizePhone(text) !== null,
      ),
  });

/** The formik state of the phone number form. Submitting requests a code and opens code entry. */
export const useSignInForm = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const expiredOfficer = useSelector(selectOfficer);
  const codeRequest = useRequestCode();

  const requestResendDelaySeconds = async phone => {
    try {
      return (await codeRequest.mutateAsync(phone)).resendAfterSeconds;
    } catch (error) {
      // The code sent moments ago is still valid.
      if (error.code === 'resend_too_soon') {
        return error.details.retryAfterSeconds;
      }
      throw error;
    }
  };

  const submitPhone = async (values, {setFieldError}) => {
    const phone = normalizePhone(values.phone);
    try {
      const resendAfterSeconds = await requestResendDelaySeconds(phone);
      navigation.navigate(SCREENS.codeEntry, {phone, resendAfterSeconds});
    } catch (error) {
      setFieldError('phone', getSignInErrorMessage(error));
    }
  };

  return useFormik({
    initialValues: {
      phone: expiredOfficer ? formatPhone(expiredOfficer.phone) : '',
    },
    validationSchema: createSchema(t),
    // Validating on blur would clear the server's error when the keyboard closes.
    validateOnBlur: false,
    onSubmit: submitPhone,
  });
};
