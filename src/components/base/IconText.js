import {View} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

import AppText from './AppText';
import Icon from './Icon';

/** Text with a leading icon that stays beside its first line. */
const IconText = ({
  icon,
  variant = 'detail',
  color = 'textMuted',
  numberOfLines,
  style,
  children,
  ...props
}) => {
  const {tw} = useTheme();
  return (
    <View style={[tw`flex-row gap-1.5`, style]} {...props}>
      <Icon name={icon} size={18} color={color} style={tw`mt-px`} />
      <AppText
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        style={tw`shrink self-center`}>
        {children}
      </AppText>
    </View>
  );
};

export default IconText;
