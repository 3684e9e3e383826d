import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';

import {useAsyncAction} from '@hooks/useAsyncAction';
import {useIsAppActive} from '@hooks/useIsAppActive';
import {runWithErrorCode} from '@utils/AppError';

import {useSavePhoto} from './useSavePhoto';

const NEXT_FLASH_MODES = {auto: 'on', on: 'off', off: 'auto'};

/** Drives `views.Camera` through `viewProps`. `status` is 'starting', 'ready' or 'failed'. */
export const useCamera = session => {
  const cameraRef = useRef(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const savePhoto = useSavePhoto();
  const [status, setStatus] = useState('starting');
  const [flash, setFlash] = useState('auto');

  const [takePhoto, isTakingPhoto] = useAsyncAction(async tags => {
    const sourceUri = await runWithErrorCode('capture_failed', () =>
      cameraRef.current.capturePhoto(),
    );
    await savePhoto({
      ...tags,
      sourceUri,
      caseId: session.caseId,
      sessionId: session.id,
      source: 'camera',
    });
  });

  return {
    status,
    flash,
    takePhoto,
    isTakingPhoto,
    restart: () => setStatus('starting'),
    switchFlash: () => setFlash(NEXT_FLASH_MODES[flash]),
    viewProps: {
      ref: cameraRef,
      isActive: isFocused && isAppActive,
      flash,
      onReady: () => setStatus('ready'),
      onError: () => setStatus('failed'),
    },
  };
};
