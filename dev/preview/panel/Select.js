/** `options` is an array of `[value, label]` pairs. */
const Select = ({label, value, options, onChange}) => (
  <label>
    {label}
    <select
      value={options.findIndex(([optionValue]) => optionValue === value)}
      onChange={event => onChange(options[event.target.value][0])}>
      {options.map(([, optionLabel], index) => (
        <option key={optionLabel} value={index}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);

export default Select;
