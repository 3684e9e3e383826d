// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {API_URL, GOOGLE_MAPS_API_KEY} from '@env';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {createServices} from './src/services/createServices';

const services = createServices({
  apiUrl: API_URL,
  googleMapsApiKey: GOOGLE_MAPS_API_KEY,
});

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
