import {View} from 'react-native';

import AppText from '@components/base/AppText';
import IconText from '@components/base/IconText';
import {useTheme} from '@providers/ThemeProvider';

/** A tinted banner. `trailing` renders beside the first row, and `children` below the message. */
const Notice = ({
  tone = 'neutral',
  icon,
  title,
  message,
  trailing,
  style,
  children,
}) => {
  const {tw} = useTheme();
  return (
    <View
      aria-live="polite"
      style={[
        tw.style(
          `gap-1.5 bg-${tone}Tint`,
          title ? 'rounded-card p-3.5' : 'rounded-control px-3 py-2.5',
          // The neutral tint is too close to the light background to show an edge.
          tone === 'neutral' && 'border border-border',
        ),
        style,
      ]}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconText
          icon={icon}
          variant={title ? 'cardTitle' : 'detailStrong'}
          color={tone}
          style={tw`flex-1 gap-2`}>
          {title ?? message}
        </IconText>
        {trailing}
      </View>
      {title && message && (
        <AppText variant="detailStrong" color={tone}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
};

export default Notice;
