import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {formatTimer} from '@utils/formatters';

const ACCESSIBILITY_STEPS_MS = {increment: 15_000, decrement: -15_000};
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS_MS).map(name => ({
  name,
}));

/** Follows a press or a drag, and calls `onSeek(positionMs)` on release. */
const SeekBar = ({positionMs, durationMs, isDisabled, onSeek}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const trackRef = useRef({pageX: 0, width: 1});
  const [dragPositionMs, setDragPositionMs] = useState(null);
  const shownPositionMs = dragPositionMs ?? positionMs;
  const percent = (100 * shownPositionMs) / Math.max(durationMs, 1);

  const clampPosition = valueMs =>
    Math.round(Math.max(0, Math.min(valueMs, durationMs)));
  const getTouchPositionMs = ({nativeEvent}) => {
    const {pageX, width} = trackRef.current;
    return clampPosition(((nativeEvent.pageX - pageX) / width) * durationMs);
  };

  // Android's `locationX` is wrong once a touch leaves the view, so only the first one is used.
  const handleGrant = event => {
    const {pageX, locationX} = event.nativeEvent;
    trackRef.current.pageX = pageX - locationX;
    setDragPositionMs(getTouchPositionMs(event));
  };
  const handleRelease = event => {
    setDragPositionMs(null);
    onSeek(getTouchPositionMs(event));
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={t('session.player.position')}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={t('session.player.positionValue', {
        position: formatTimer(positionMs),
        duration: formatTimer(durationMs),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={tw`min-h-12 flex-1 justify-end`}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onSeek(clampPosition(positionMs + ACCESSIBILITY_STEPS_MS[actionName]))
      }
      onLayout={({nativeEvent}) => {
        trackRef.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={handleGrant}
      onResponderMove={event => setDragPositionMs(getTouchPositionMs(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDragPositionMs(null)}>
      <View style={tw`pointer-events-none gap-1.5 pt-3`}>
        <View style={tw`h-1.5 rounded-full bg-neutralTint`}>
          <View
            style={[tw`h-full rounded-full bg-primary`, {width: `${percent}%`}]}
          />
          {shownPositionMs > 0 && (
            <View
              style={[
                tw`absolute -top-1 -ml-[7px] h-3.5 w-3.5 rounded-full bg-primary`,
                {left: `${percent}%`},
              ]}
            />
          )}
        </View>
        <View style={tw`flex-row justify-between`}>
          {[shownPositionMs, durationMs].map((timeMs, index) => (
            <AppText key={index} variant="caption" color="textMuted">
              {formatTimer(timeMs)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
};

export default SeekBar;
