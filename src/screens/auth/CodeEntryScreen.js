import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ResendControl from '@components/auth/ResendControl';
import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';
import TextButton from '@components/buttons/TextButton';
import OfflineBanner from '@components/feedback/OfflineBanner';
import ScreenHeader from '@components/headers/ScreenHeader';
import CodeInput from '@components/inputs/CodeInput';
import FieldError from '@components/inputs/FieldError';
import Screen from '@components/layout/Screen';
import {CODE_LENGTH} from '@constants/signIn';
import {useCodeEntry} from '@hooks/useCodeEntry';
import {useTheme} from '@providers/ThemeProvider';
import {formatPhone} from '@utils/formatPhone';

const NO_BREAK_SPACE = '\u00a0';

const CodeEntryScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const entry = useCodeEntry(route.params);
  const phone = formatPhone(route.params.phone).replace(/ /g, NO_BREAK_SPACE);

  return (
    <Screen
      background="surface"
      header={<ScreenHeader />}
      contentStyle={tw`gap-6 px-6 pt-3`}>
      <View style={tw`mb-2 gap-2`}>
        <AppText role="heading" variant="title">
          {t('auth.code.title')}
        </AppText>
        <AppText variant="lead" color="textMuted">
          <Trans
            i18nKey="auth.code.message"
            values={{phone}}
            components={{phone: <AppText variant="value" />}}
          />
        </AppText>
      </View>
      <View style={tw`gap-2`}>
        <CodeInput
          label={t('auth.code.label')}
          value={entry.code}
          hasError={entry.errorMessage !== null}
          onChange={entry.changeCode}
        />
        {entry.errorMessage && <FieldError message={entry.errorMessage} />}
      </View>
      <Button
        label={t('auth.code.verify')}
        isDisabled={entry.code.length < CODE_LENGTH}
        isLoading={entry.isVerifying}
        onPress={entry.submitCode}
      />
      <View style={tw`items-center gap-7`}>
        <ResendControl
          resendAtMs={entry.resendAtMs}
          isSending={entry.isResending}
          onResend={entry.resendCode}
        />
        <TextButton
          label={t('auth.code.changeNumber')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <OfflineBanner message={t('auth.offline')} />
    </Screen>
  );
};

export default CodeEntryScreen;
