import Select from './Select.js';
import Toggle from './Toggle.js';

const PLATFORM_OPTIONS = [
  ['android', 'Android'],
  ['ios', 'iOS'],
];

const VERSION_OPTIONS = ['0.8.0', '0.9.0', '1.0.0'].map(version => [
  version,
  version,
]);

const FREE_SPACE_OPTIONS = [
  [8 * 1024 ** 3, '8 GB'],
  [60 * 1024 ** 2, '60 MB'],
  [0, 'Full'],
];

const ADVANCE_MS = 5 * 60 * 1000;

const PhoneSection = ({controls, state, update, relaunch}) => {
  const updateAndRelaunch = changes => controls.update(changes).then(relaunch);

  return (
    <section>
      <h2>Phone</h2>
      <Toggle
        label="Incoming call"
        isOn={state.isCallActive}
        onChange={isCallActive => update({isCallActive})}
      />
      <Toggle
        label="Screen locked"
        isOn={!state.isAppActive}
        onChange={isOn => update({isAppActive: !isOn})}
      />
      <Select
        label="Free space"
        value={state.freeBytes}
        options={FREE_SPACE_OPTIONS}
        onChange={freeBytes => update({freeBytes})}
      />
      <Select
        label="Platform"
        value={state.platform}
        options={PLATFORM_OPTIONS}
        onChange={platform => updateAndRelaunch({platform})}
      />
      <Select
        label="App version"
        value={state.appVersion}
        options={VERSION_OPTIONS}
        onChange={appVersion => updateAndRelaunch({appVersion})}
      />
      <div className="buttons">
        <button onClick={() => controls.advance(ADVANCE_MS)}>
          Skip 5 minutes
        </button>
        <button onClick={relaunch}>Kill and relaunch</button>
      </div>
    </section>
  );
};

export default PhoneSection;
