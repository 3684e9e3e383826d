import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import ErrorNotice from '@components/feedback/ErrorNotice';
import {useAudioPlayback} from '@hooks/media/useAudioPlayback';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectRunningSession} from '@redux/selectors/visit';

import SeekBar from './SeekBar';

/** `playingId` and `onPlayingIdChange` come from `usePlayingId`. */
const RecordingPlayer = ({audio, playingId, onPlayingIdChange}) => {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const {views} = useServices();
  const isVisitRunning = useSelector(selectRunningSession) !== null;
  const isPlaying = playingId === audio.id;
  const playback = useAudioPlayback({
    audio,
    isPlaying,
    onPlayingChange: shouldPlay =>
      onPlayingIdChange(shouldPlay ? audio.id : null),
  });
  const action = isPlaying && !playback.error ? 'pause' : 'play';

  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Touchable
          aria-label={t(`session.player.${action}`)}
          aria-busy={playback.isLoading}
          disabled={isVisitRunning}
          style={tw`h-12 w-12 items-center justify-center rounded-full bg-${isVisitRunning ? 'neutralTint' : 'primary'}`}
          onPress={playback.togglePlayback}>
          {playback.isLoading ? (
            <ActivityIndicator aria-hidden color={colors.onFill} />
          ) : (
            <Icon
              name={action}
              size={26}
              color={isVisitRunning ? 'textMuted' : 'onFill'}
            />
          )}
        </Touchable>
        <SeekBar
          positionMs={playback.positionMs}
          durationMs={audio.durationMs}
          isDisabled={isVisitRunning}
          onSeek={playback.seekTo}
        />
      </View>
      {isVisitRunning && (
        <AppText variant="caption" color="textMuted">
          {t('session.player.unavailable')}
        </AppText>
      )}
      <ErrorNotice error={playback.error} />
      {playback.viewProps && <views.AudioPlayer {...playback.viewProps} />}
    </View>
  );
};

export default RecordingPlayer;
