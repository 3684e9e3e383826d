import {createRoot} from 'react-dom/client';
import App from '../../src/App.js';
import {assembleFakeDevice} from '../fakes/assembleFakeDevice.js';
import {browserHost} from './browserHost.js';
import {createBrowserViews} from './createBrowserViews.js';
import {openBrowserBacking} from './openBrowserBacking.js';
import SystemBars from './SystemBars.js';
import './phone.css';

export const renderPhone = async container => {
  const {services, controls} = assembleFakeDevice({
    host: browserHost,
    apiUrl: `${window.location.origin}/api`,
    backing: await openBrowserBacking(),
  });
  services.views = createBrowserViews(services.views, controls);

  // The control panel and the browser tests drive the device through this global.
  window.controls = controls;

  createRoot(container).render(
    <>
      <App services={services} />
      <SystemBars clock={services.clock} controls={controls} />
    </>,
  );
};
