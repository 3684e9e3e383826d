import {useEffect, useState} from 'react';
import Toggle from './Toggle.js';

const SWITCH_LABELS = {
  isSlow: 'Media store is slow',
  isOffline: 'Media store is offline',
  isRefusing: 'Media store refuses files',
};

const requestSwitches = async options =>
  (await fetch('/api/dev/switches', options)).json();

const NetworkSection = ({state, update}) => {
  const [switches, setSwitches] = useState({});

  useEffect(() => {
    requestSwitches().then(setSwitches);
  }, []);

  const changeSwitches = changes =>
    requestSwitches({method: 'PATCH', body: JSON.stringify(changes)}).then(
      setSwitches,
    );

  return (
    <section>
      <h2>Network</h2>
      <Toggle
        label="Airplane mode"
        isOn={!state.isConnected}
        onChange={isOn => update({isConnected: !isOn})}
      />
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          isOn={switches[name] ?? false}
          onChange={isOn => changeSwitches({[name]: isOn})}
        />
      ))}
    </section>
  );
};

export default NetworkSection;
