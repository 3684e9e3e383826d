import {useSelector} from 'react-redux';

import {useChangeSettings} from '@hooks/useChangeSettings';
import {useIsBatteryOptimized} from '@hooks/useIsBatteryOptimized';
import {useServices} from '@providers/ServicesProvider';
import {selectSettings} from '@redux/selectors/app';

/** The one-time offer to exempt the app from Android's battery optimization. */
export const useBatteryOffer = () => {
  const {battery} = useServices();
  const changeSettings = useChangeSettings();
  const {hasSeenBatteryPrompt} = useSelector(selectSettings);
  const isOptimized = useIsBatteryOptimized();
  const isVisible = isOptimized && !hasSeenBatteryPrompt;
  const dismiss = () =>
    isVisible && changeSettings({hasSeenBatteryPrompt: true});

  return {
    isVisible,
    dismiss,
    accept: async () => {
      await battery.openSettings();
      dismiss();
    },
  };
};
