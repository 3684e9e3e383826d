import {View, useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from '@constants/typography';
import {useTextStyles} from '@hooks/useTextStyles';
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
  const {fontScale} = useWindowDimensions();
  const firstLineHeight =
    useTextStyles()[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[tw`flex-row gap-1.5`, style]} {...props}>
      <View style={tw.style('justify-center', {height: firstLineHeight})}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <AppText
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        style={tw`shrink`}>
        {children}
      </AppText>
    </View>
  );
};

export default IconText;
