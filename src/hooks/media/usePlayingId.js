import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectRunningSession} from '@redux/selectors/visit';

/**
 * Returns `[playingId, setPlayingId]` for the one recording that a screen plays. Playback stops
 * when the screen loses focus or a visit starts, whose audio session it would disturb.
 */
export const usePlayingId = () => {
  const isFocused = useIsFocused();
  const isVisitRunning = useSelector(selectRunningSession) !== null;
  const [playingId, setPlayingId] = useState(null);
  if (playingId !== null && (!isFocused || isVisitRunning)) {
    setPlayingId(null);
  }
  return [playingId, setPlayingId];
};
