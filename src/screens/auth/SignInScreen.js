import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import IconText from '@components/base/IconText';
import Logo from '@components/base/Logo';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import OfflineBanner from '@components/feedback/OfflineBanner';
import UpdateBanner from '@components/feedback/UpdateBanner';
import FormField from '@components/inputs/FormField';
import Screen from '@components/layout/Screen';
import {useKeyboardVisibility} from '@hooks/useKeyboardVisibility';
import {useSignInForm} from '@hooks/useSignInForm';
import {useTheme} from '@providers/ThemeProvider';
import {selectIsSignInExpired} from '@redux/selectors/app';

const MAX_PHONE_TEXT_LENGTH = 40;

const SignInScreen = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isKeyboardVisible = useKeyboardVisibility();
  const isSignInExpired = useSelector(selectIsSignInExpired);
  const form = useSignInForm();

  return (
    <Screen background="surface" contentStyle={tw`gap-5 px-6 pt-4`}>
      {/* On a small phone the logo would push the button under the keyboard. */}
      {!isKeyboardVisible && (
        <View style={tw`mb-1.5 mt-6`}>
          <Logo />
        </View>
      )}
      <View style={tw`mb-2 gap-2`}>
        <AppText role="heading" variant="title">
          {t('auth.signIn.title')}
        </AppText>
        <AppText variant="lead" color="textMuted">
          {t('auth.signIn.message')}
        </AppText>
      </View>
      {isSignInExpired && (
        <Notice
          tone="warning"
          icon="lock-clock"
          message={t('errors.sign_in_expired')}
        />
      )}
      <FormikProvider value={form}>
        <FormField
          name="phone"
          label={t('auth.signIn.phone')}
          hint={t('auth.signIn.phoneHint')}
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="send"
          maxLength={MAX_PHONE_TEXT_LENGTH}
          onSubmitEditing={() => form.submitForm()}
        />
      </FormikProvider>
      <Button
        label={t('auth.signIn.sendCode')}
        isLoading={form.isSubmitting}
        onPress={() => form.submitForm()}
      />
      <View style={tw`gap-3`}>
        <OfflineBanner message={t('auth.offline')} />
        <UpdateBanner />
      </View>
      <IconText
        icon="shield-lock-outline"
        variant="caption"
        style={tw`mt-auto justify-center`}>
        {t('auth.signIn.authorizedOnly')}
      </IconText>
    </Screen>
  );
};

export default SignInScreen;
