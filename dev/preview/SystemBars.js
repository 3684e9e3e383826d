import {useEffect, useState, useSyncExternalStore} from 'react';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

const TIME_REFRESH_MS = 10_000;

/** Draws a status bar and a home indicator, to show what the safe area keeps clear. */
const SystemBars = ({clock, controls}) => {
  const {isConnected, isCallActive} = useSyncExternalStore(
    controls.subscribe,
    controls.getState,
  );
  const [, setRefreshCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setRefreshCount(count => count + 1),
      TIME_REFRESH_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const time = new Date(clock.getTimeMs());
  const iconNames = [
    ...(isCallActive ? ['phone-in-talk'] : []),
    isConnected ? 'signal-cellular-3' : 'airplane',
    'battery-80',
  ];

  return (
    <div className="system-bars" aria-hidden>
      {`${time.getHours() % 12 || 12}:${String(time.getMinutes()).padStart(2, '0')}`}
      <span>
        {iconNames.map(name => (
          <MaterialDesignIcons
            key={name}
            name={name}
            size={17}
            color="inherit"
          />
        ))}
      </span>
    </div>
  );
};

export default SystemBars;
