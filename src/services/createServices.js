import {Platform} from 'react-native';
import {parseApiUrl} from './apiUrl';
import {appState} from './appState';
import {battery} from './battery';
import {clipboard} from './clipboard';
import {clock} from './clock';
import {device} from './device';
import {documentViewer} from './documentViewer';
import {files} from './files';
import {images} from './images';
import {keychain} from './keychain';
import {createLocation} from './location';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {createRecorder} from './recorder';
import {storage} from './storage';
import {transfer} from './transfer';
import AudioPlayer from './views/AudioPlayer';
import Camera from './views/Camera';
import LocationMap from './views/LocationMap';

/** Builds the object that docs/device-services.md describes. Call it once, at startup. */
export const createServices = ({apiUrl, googleMapsApiKey}) => {
  const origin = parseApiUrl(apiUrl);
  // iOS uses Apple Maps. Mounting Google Maps without a key crashes Android.
  const hasMap = Platform.OS === 'ios' || Boolean(googleMapsApiKey);

  return {
    apiUrl: origin,
    httpAdapter: 'xhr',
    appState,
    battery,
    clipboard,
    clock,
    device,
    documentViewer,
    files,
    images,
    keychain,
    location: createLocation(),
    network: createNetwork(origin),
    notifications: createNotifications(),
    permissions,
    pickers,
    recorder: createRecorder(),
    storage,
    transfer,
    views: {AudioPlayer, Camera, Map: hasMap ? LocationMap : null},
  };
};
