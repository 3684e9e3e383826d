import {useRef, useState} from 'react';

import {useMediaUri} from '@hooks/data/useMediaUri';
import {AppError} from '@utils/AppError';
import {findChunk, listChunks} from '@utils/audioTimeline';

/**
 * Plays the chunks of `audio` as one recording, and downloads each one when it is reached.
 * The caller owns `isPlaying`, and renders `views.AudioPlayer` with `viewProps` unless it is null.
 */
export const useAudioPlayback = ({audio, isPlaying, onPlayingChange}) => {
  const playerRef = useRef(null);
  const [positionMs, setPositionMs] = useState(0);
  const [playerError, setPlayerError] = useState(null);
  const chunks = listChunks(audio);
  const chunk = findChunk(chunks, positionMs);
  const chunkEndMs = chunk.startMs + chunk.durationMs;
  const file = useMediaUri(audio, {
    chunkIndex: chunk.chunkIndex,
    isEnabled: isPlaying,
  });
  const error = playerError ?? file.error;

  const seekTo = nextPositionMs => {
    if (findChunk(chunks, nextPositionMs) === chunk) {
      playerRef.current?.seekTo(nextPositionMs - chunk.startMs);
    }
    setPositionMs(nextPositionMs);
  };

  const handleEnd = () => {
    const isLastChunk = chunk === chunks.at(-1);
    setPositionMs(isLastChunk ? 0 : chunkEndMs);
    if (isLastChunk) {
      onPlayingChange(false);
    }
  };

  const togglePlayback = () => {
    setPlayerError(null);
    if (file.error) {
      file.retry();
    }
    onPlayingChange(!isPlaying || error !== null);
  };

  // Pausing unmounts the player, which frees its decoded audio. `startPositionMs` resumes it.
  const isPlayerMounted = isPlaying && file.uri !== null && error === null;

  return {
    positionMs,
    isLoading: file.isLoading,
    error,
    seekTo,
    togglePlayback,
    viewProps: isPlayerMounted
      ? {
          ref: playerRef,
          uri: file.uri,
          isPlaying,
          startPositionMs: positionMs - chunk.startMs,
          // Only `onEnd` advances to the next chunk, since a file can outlast its `durationMs`.
          onProgress: offsetMs =>
            setPositionMs(Math.min(chunk.startMs + offsetMs, chunkEndMs - 1)),
          onEnd: handleEnd,
          onError: cause =>
            setPlayerError(
              new AppError('playback_failed', `Cannot play ${file.uri}`, {
                cause,
              }),
            ),
        }
      : null,
  };
};
