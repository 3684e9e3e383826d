const Toggle = ({label, isOn, onChange}) => (
  <label>
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={isOn}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

export default Toggle;
