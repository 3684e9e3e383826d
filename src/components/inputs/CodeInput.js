import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';

import AppText from '@components/base/AppText';
import {CODE_LENGTH} from '@constants/signIn';
import {normalizeDigits} from '@domain/digits';
import {useTheme} from '@providers/ThemeProvider';

/** Leaves room to paste a whole SMS. */
const MAX_INPUT_LENGTH = 320;
const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

const extractCode = text => {
  const latinText = normalizeDigits(text);
  const [code] = CODE_PATTERN.exec(latinText) ?? [];
  return code ?? latinText.replace(/\D/g, '').slice(0, CODE_LENGTH);
};

/** CodeField sets each platform's `autoComplete` value for SMS autofill. */
const CodeInput = ({label, hasError, onChange, ...props}) => {
  const {tw} = useTheme();

  const renderCell = ({index, symbol, isFocused}) => (
    <View
      key={index}
      aria-hidden
      style={tw.style(
        'min-h-14.5 flex-1 items-center justify-center rounded-control',
        isFocused ? 'border-2 border-info' : 'border border-inputBorder',
        hasError && 'border-danger',
      )}>
      <AppText variant="title" maxFontSizeMultiplier={1.4}>
        {symbol}
      </AppText>
    </View>
  );

  return (
    <CodeField
      autoFocus
      aria-label={label}
      cellCount={CODE_LENGTH}
      maxLength={MAX_INPUT_LENGTH}
      // Android offers no paste menu on an empty input with a hidden caret.
      caretHidden={false}
      inputMode="numeric"
      textContentType="oneTimeCode"
      rootStyle={tw`gap-2`}
      renderCell={renderCell}
      onChangeText={text => onChange(extractCode(text))}
      {...props}
    />
  );
};

export default CodeInput;
