import {View} from 'react-native';

import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

/** A 44 px circle in a 48 px target. `children` overlay it, as a badge does. */
const IconButton = ({
  icon,
  label,
  color = 'text',
  hasOutline = true,
  style,
  children,
  ...props
}) => {
  const {tw} = useTheme();
  return (
    <Touchable aria-label={label} style={[tw`p-0.5`, style]} {...props}>
      <View
        style={tw.style(
          'h-11 w-11 items-center justify-center rounded-full',
          hasOutline && 'border border-border bg-surface',
        )}>
        <Icon name={icon} size={22} color={color} />
      </View>
      {children}
    </Touchable>
  );
};

export default IconButton;
