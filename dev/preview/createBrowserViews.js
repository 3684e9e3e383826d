import {useSyncExternalStore} from 'react';
import {Image} from 'react-native';
import {drawScene} from '../fakes/samples/drawScene.js';
import BrowserAudioPlayer from './BrowserAudioPlayer.js';

/** Adds a viewfinder and audible playback to the fake views. */
export const createBrowserViews = (fakeViews, controls) => {
  const Camera = props => {
    const {sceneIndex} = useSyncExternalStore(
      controls.subscribe,
      controls.getState,
    );
    const uri = `data:image/svg+xml;base64,${btoa(drawScene(sceneIndex))}`;
    return (
      <>
        <fakeViews.Camera {...props} />
        <Image source={{uri}} style={props.style} />
      </>
    );
  };

  return {...fakeViews, Camera, AudioPlayer: BrowserAudioPlayer};
};
