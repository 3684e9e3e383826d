import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether a narrow screen or large text requires side-by-side content to stack. */
export const useIsCompact = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
