import NetInfo from '@react-native-community/netinfo';

const PROBE_TIMEOUT_MS = 20_000;
const PROBE_RETRY_DELAY_MS = 10_000;

/** Null means unknown, which counts as connected. */
const isStateConnected = ({isConnected, isInternetReachable}) =>
  isConnected === null || (isConnected && isInternetReachable !== false);

const subscribe = listener => {
  let wasConnected;
  // NetInfo also reports details, such as each change of signal strength.
  return NetInfo.addEventListener(state => {
    const isConnected = isStateConnected(state);
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  });
};

export const createNetwork = apiUrl => {
  // Android reports the system's own verdict. On iOS NetInfo sends a probe,
  // by default to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/ping`,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityShortTimeout: PROBE_RETRY_DELAY_MS,
  });
  return {subscribe};
};
