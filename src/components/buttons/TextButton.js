import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

/** A 48 px target whose negative margins make it occupy only its text in the layout. */
const TextButton = ({label, icon, color = 'info', style, ...props}) => {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        tw`-mx-2 -my-3.5 min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 px-2 py-3.5`,
        style,
      ]}
      {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="link" color={color} style={tw`shrink`}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default TextButton;
