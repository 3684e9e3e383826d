import {View, useWindowDimensions} from 'react-native';

import AppText from '@components/base/AppText';
import {useTextStyles} from '@hooks/useTextStyles';
import {useElapsedMs} from '@hooks/visit/useElapsedMs';
import {useTheme} from '@providers/ThemeProvider';
import {formatTimer} from '@utils/formatters';

const DIGIT_WIDTH_EM = 0.66;
const COLON_WIDTH_EM = 0.32;

/** Poppins has no tabular digits, so each character has a cell of fixed width. */
const VisitTimer = ({variant, color, maxFontScale = 2}) => {
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {fontSize} = useTextStyles()[variant];
  const text = formatTimer(useElapsedMs());
  const emSize = fontSize * Math.min(fontScale, maxFontScale);
  return (
    <View accessible role="timer" aria-label={text} style={tw`flex-row`}>
      {[...text].map((character, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          maxFontSizeMultiplier={maxFontScale}
          style={tw.style('text-center', {
            minWidth:
              emSize * (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
          })}>
          {character}
        </AppText>
      ))}
    </View>
  );
};

export default VisitTimer;
