import {ActivityIndicator} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onFill'},
  secondary: {background: 'infoTint', foreground: 'info'},
  destructive: {background: 'destructive', foreground: 'onFill'},
  danger: {background: 'dangerTint', foreground: 'danger'},
  neutral: {background: 'neutralTint', foreground: 'text'},
  // Looks disabled but stays pressable, so that `onPress` can give the reason.
  unavailable: {background: 'neutralTint', foreground: 'textMuted'},
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}) => {
  const {tw, colors} = useTheme();
  const {background, foreground} =
    VARIANTS[isDisabled ? 'unavailable' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        tw`min-h-13 flex-row items-center justify-center gap-2 rounded-control bg-${background} px-3 py-2`,
        style,
      ]}
      {...props}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="cardTitle"
        color={foreground}
        style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
