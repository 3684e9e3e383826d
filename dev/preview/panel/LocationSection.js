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

const LocationSection = ({controls, state, update}) => {
  const [places, setPlaces] = useState([]);
  const [placeIndex, setPlaceIndex] = useState(0);
  const [distanceM, setDistanceM] = useState(40);
  const place = places[placeIndex];

  useEffect(() => {
    fetch('/api/dev/places')
      .then(response => response.json())
      .then(setPlaces);
  }, []);

  useEffect(() => {
    if (place) {
      controls.update({
        position: distanceM === null ? null : offsetPoint(place, distanceM),
      });
    }
  }, [controls, place, distanceM]);

  return (
    <section>
      <h2>Location</h2>
      <Select
        label="Near"
        value={placeIndex}
        options={places.map(({borrowerName, dealNumber}, index) => [
          index,
          `${borrowerName}, ${dealNumber}`,
        ])}
        onChange={setPlaceIndex}
      />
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
