import {TextInput} from 'react-native';

import {MAX_FONT_SCALE} from '@constants/typography';
import {useTextStyles} from '@hooks/useTextStyles';
import {useTheme} from '@providers/ThemeProvider';

/** A themed TextInput without a frame. The parent draws the border and the focus state. */
const BareInput = ({variant, style, ...props}) => {
  const {tw, colors, isDark} = useTheme();
  // A lineHeight misaligns single-line input on iOS.
  const {fontFamily, fontSize} = useTextStyles()[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.info}
      style={[
        tw.style('min-w-0 flex-1 self-stretch px-0 py-2 text-text', {
          fontFamily,
          fontSize,
        }),
        style,
      ]}
      {...props}
    />
  );
};

export default BareInput;
