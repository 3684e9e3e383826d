import {useEffect, useState} from 'react';
import {offsetPoint} from '../../fakes/offsetPoint.js';
import Select from './Select.js';
import Toggle from './Toggle.js';

const listMeterOptions = values => values.map(value => [value, `${value} m`]);

const DISTANCE_OPTIONS = [
  ...listMeterOptions([0, 40, 150, 350, 800, 5000]),
  [null, 'No fix'],
];
const ACCURACY_OPTIONS = listMeterOptions([5, 12, 60, 180, 900]);

/** Keeps the phone near the last case whose borrower was the app's screen title. */
const LocationSection = ({controls, state, screenTitle, update}) => {
  const [caseLocation, setCaseLocation] = useState(null);
  const [distanceM, setDistanceM] = useState(40);

  useEffect(() => {
    fetch('/api/dev/case-locations')
      .then(response => response.json())
      .then(caseLocations =>
        caseLocations.find(({borrowerName}) => borrowerName === screenTitle),
      )
      .then(
        openCaseLocation =>
          openCaseLocation && setCaseLocation(openCaseLocation),
      );
  }, [screenTitle]);

  useEffect(() => {
    if (caseLocation) {
      controls.update({
        position:
          distanceM === null ? null : offsetPoint(caseLocation, distanceM),
      });
    }
  }, [controls, caseLocation, distanceM]);

  return (
    <section>
      <h2>Location</h2>
      <label>
        Near
        <output>
          {caseLocation?.borrowerName ?? 'The case that you open'}
        </output>
      </label>
      <Select
        label="Distance"
        value={distanceM}
        options={DISTANCE_OPTIONS}
        onChange={setDistanceM}
      />
      <Select
        label="Accuracy"
        value={state.accuracyM}
        options={ACCURACY_OPTIONS}
        onChange={accuracyM => update({accuracyM})}
      />
      <Toggle
        label="Mock location app"
        isOn={state.isLocationMocked}
        onChange={isLocationMocked => update({isLocationMocked})}
      />
    </section>
  );
};

export default LocationSection;
