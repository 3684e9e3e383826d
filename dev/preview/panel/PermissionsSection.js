import Select from './Select.js';

const STATUS_OPTIONS = [
  ['granted', 'Granted'],
  ['denied', 'Not asked yet'],
  ['blocked', 'Blocked'],
];

const PERMISSIONS = [
  {
    name: 'location',
    label: 'Location',
    options: [
      ...STATUS_OPTIONS,
      ['approximate', 'Approximate'],
      ['servicesOff', 'Services off'],
    ],
  },
  {name: 'microphone', label: 'Microphone', options: STATUS_OPTIONS},
  {name: 'camera', label: 'Camera', options: STATUS_OPTIONS},
  {name: 'notifications', label: 'Notifications', options: STATUS_OPTIONS},
];

const PermissionsSection = ({state, update}) => {
  // On a phone, a permission changes while the app is behind the system settings.
  const setPermission = (name, status) => {
    update({isAppActive: false});
    update({permissions: {[name]: status}, isAppActive: true});
  };

  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSIONS.map(({name, label, options}) => (
        <Select
          key={name}
          label={label}
          value={state.permissions[name]}
          options={options}
          onChange={status => setPermission(name, status)}
        />
      ))}
    </section>
  );
};

export default PermissionsSection;
