import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import {useTheme} from '@providers/ThemeProvider';

import BareInput from './BareInput';
import FieldError from './FieldError';

/**
 * `displayValue`, such as a grouped amount, covers the typed text while the field has no focus.
 * Remaining props, `ref` included, go to the TextInput.
 */
const TextField = ({
  label,
  error,
  hint,
  icon,
  suffix,
  displayValue,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const {tw} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[tw`gap-1.5`, style]}>
      <AppText variant="rowTitle">{label}</AppText>
      <View
        style={tw.style(
          'min-h-13 flex-row items-center gap-2 rounded-control bg-surface',
          isFocused || error ? 'border-2 px-[13px]' : 'border px-3.5',
          isFocused ? 'border-info' : 'border-inputBorder',
          Boolean(error) && 'border-danger',
        )}>
        {icon && <Icon name={icon} color="textMuted" />}
        <View style={tw`flex-1 flex-row self-stretch`}>
          <BareInput
            variant={inputProps.multiline ? 'body' : 'value'}
            aria-label={label}
            aria-invalid={Boolean(error)}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            style={inputProps.multiline && tw`max-h-40 min-h-24 py-3`}
            onFocus={handleFocus}
            onBlur={handleBlur}
            {...inputProps}
          />
          {displayValue && !isFocused ? (
            <View
              aria-hidden
              style={tw.style('absolute inset-0 justify-center bg-surface', {
                pointerEvents: 'none',
              })}>
              <AppText variant="value" numberOfLines={1}>
                {displayValue}
              </AppText>
            </View>
          ) : null}
        </View>
        {suffix && (
          <AppText variant="detailStrong" color="textMuted">
            {suffix}
          </AppText>
        )}
      </View>
      {error && <FieldError message={error} />}
      {!error && hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

export default TextField;
