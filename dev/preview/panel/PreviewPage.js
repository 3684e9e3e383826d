import {useEffect, useRef, useState} from 'react';
import ActivitySection from './ActivitySection.js';
import LocationSection from './LocationSection.js';
import NetworkSection from './NetworkSection.js';
import PermissionsSection from './PermissionsSection.js';
import PhoneSection from './PhoneSection.js';

const POLL_INTERVAL_MS = 500;

const readScreenTitle = appDocument =>
  [...appDocument.querySelectorAll('[role=heading]')].find(heading =>
    heading.checkVisibility(),
  )?.textContent;

/** Shows the app at phone size beside the controls of its fake device. */
const PreviewPage = () => {
  const frameRef = useRef(null);
  const [device, setDevice] = useState(null);

  // Each reload of the frame creates a new device, so the panel polls instead of subscribing.
  const readDevice = () => {
    const {controls, document: appDocument} = frameRef.current.contentWindow;
    if (controls) {
      setDevice({
        controls,
        state: controls.getState(),
        screenTitle: readScreenTitle(appDocument),
      });
    }
  };
  useEffect(() => {
    const timer = setInterval(readDevice, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const update = changes => {
    device.controls.update(changes);
    readDevice();
  };

  const relaunch = () => frameRef.current.contentWindow.location.reload();

  return (
    <main className="preview-page">
      <iframe ref={frameRef} title="Doorstep" src="/" />
      {device && (
        <aside aria-label="Control panel">
          <header>
            <h1>Doorstep preview</h1>
            <p>
              These controls act on the simulated phone. Test logins are in
              dev/README.md.
            </p>
          </header>
          <div className="sections">
            <LocationSection {...device} update={update} />
            <NetworkSection {...device} update={update} />
            <PermissionsSection {...device} update={update} />
            <PhoneSection {...device} update={update} relaunch={relaunch} />
            <ActivitySection {...device} />
          </div>
        </aside>
      )}
    </main>
  );
};

export default PreviewPage;
