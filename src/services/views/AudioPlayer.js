import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Audio, AudioContext} from 'react-native-audio-api';

// Without a context prop, each <Audio> creates one and never closes it.
let sharedContext = null;
const getContext = () => (sharedContext ??= new AudioContext());

// `resume` and `suspend` run on a thread pool, so they are queued for order.
let lastTransition = Promise.resolve();
const queueTransition = transition =>
  (lastTransition = lastTransition.then(transition, transition));

const SourcePlayer = ({
  ref,
  uri,
  isPlaying,
  startPositionMs = 0,
  onProgress,
  onEnd,
  onError,
}) => {
  const audioRef = useRef(null);
  // `onLoad` fires again after each end, and a new `source` object reloads.
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(() => ({uri}), [uri]);

  const seekTo = positionMs => audioRef.current.seekToTime(positionMs / 1000);
  const seekToStart = useEffectEvent(() => seekTo(startPositionMs));
  const reportError = useEffectEvent(error => onError(error));

  // Each new `onPositionChange` adds a native listener that is never removed.
  const onProgressRef = useRef(onProgress);
  const handlePositionChange = useCallback(
    seconds => onProgressRef.current(Math.round(seconds * 1000)),
    [],
  );
  useEffect(() => {
    onProgressRef.current = onProgress;
  }, [onProgress]);

  useImperativeHandle(ref, () => ({seekTo}));

  useEffect(() => {
    if (isLoaded) {
      seekToStart();
    }
  }, [isLoaded]);

  useEffect(() => {
    if (!isLoaded || !isPlaying) {
      return undefined;
    }
    queueTransition(() => getContext().resume()).catch(reportError);
    const audio = audioRef.current;
    audio.play().catch(reportError);
    return () => {
      audio.pause();
      // A running context holds the audio hardware, even in the background.
      queueTransition(() => getContext().suspend()).catch(reportError);
    };
  }, [isLoaded, isPlaying]);

  return (
    <View style={styles.outOfFlow}>
      <Audio
        ref={audioRef}
        context={getContext()}
        source={source}
        onLoad={() => setIsLoaded(true)}
        onPositionChange={handlePositionChange}
        onEnded={onEnd}
        onError={onError}
      />
    </View>
  );
};

const AudioPlayer = props => <SourcePlayer key={props.uri} {...props} />;

// <Audio> renders an empty full-width view.
const styles = StyleSheet.create({outOfFlow: {position: 'absolute'}});

export default AudioPlayer;
