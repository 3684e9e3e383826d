import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

const BrowserAudioPlayer = ({
  ref,
  uri,
  isPlaying,
  startPositionMs = 0,
  onProgress,
  onEnd,
  onError,
}) => {
  const audioRef = useRef(null);
  const seekTo = positionMs => {
    audioRef.current.currentTime = positionMs / 1000;
  };
  useImperativeHandle(ref, () => ({seekTo}));

  // play() rejects with AbortError when a pause or a new source follows it.
  const reportPlayError = useEffectEvent(
    error => error.name !== 'AbortError' && onError(error),
  );
  useEffect(() => {
    if (isPlaying) {
      audioRef.current.play().catch(error => reportPlayError(error));
    } else {
      audioRef.current.pause();
    }
  }, [isPlaying, uri]);

  return (
    <audio
      ref={audioRef}
      src={uri}
      onLoadedMetadata={() => seekTo(startPositionMs)}
      onTimeUpdate={event => onProgress(event.target.currentTime * 1000)}
      onEnded={() => onEnd()}
      onError={event => onError(new Error(event.target.error.message))}
    />
  );
};

export default BrowserAudioPlayer;
