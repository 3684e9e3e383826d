import {Text} from 'react-native';

import {MAX_FONT_SCALE} from '@constants/typography';
import {useTextStyles} from '@hooks/useTextStyles';
import {useTheme} from '@providers/ThemeProvider';

/** `variant` is a key of the text styles, and `color` a colour token. */
const AppText = ({variant = 'body', color = 'text', style, ...props}) => {
  const {colors} = useTheme();
  const textStyles = useTextStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
};

export default AppText;
