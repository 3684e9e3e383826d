import {QueryClient} from '@tanstack/react-query';
import {createPublicClient} from '@api/client';
import {createPublicApi} from '@api/publicApi';
import {createLocationTracker} from '@location/locationTracker';
import {connectionChanged, reachabilityChanged} from '@redux/slices/appSlice';
import {locationChanged} from '@redux/slices/liveSlice';
import {createStore} from '@redux/store';
import {launchApp} from '@redux/thunks/launch';

/** The netinfo adapter decides what "offline" means, so React Query must not pause calls. */
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

/**
 * Creates the part of the app that runs without any screen.
 * `start()` loads the stored data; `stop()` releases every subscription and timer.
 */
export const createRuntime = services => {
  const queryClient = createQueryClient();

  /** The thunks' extra argument. Launch sets `deviceDatabase`, and sign-in `account`. */
  const extra = {
    services,
    queryClient,
    publicApi: createPublicApi(
      createPublicClient({
        services,
        onReachabilityChange: isReachable =>
          store.dispatch(reachabilityChanged(isReachable)),
      }),
    ),
    locationTracker: createLocationTracker({
      ...services,
      onChange: location => store.dispatch(locationChanged(location)),
    }),
    deviceDatabase: null,
    account: null,
  };
  const store = createStore(extra);
  let unsubscribeFunctions = [];

  const refetchServerState = () =>
    queryClient.invalidateQueries(
      {queryKey: ['server']},
      {cancelRefetch: false},
    );

  const handleConnectionChange = isConnected => {
    const wasConnected = store.getState().app.isConnected;
    store.dispatch(connectionChanged(isConnected));
    if (!isConnected) {
      extra.account?.queue.resetOfflineAttempts();
    } else if (!wasConnected) {
      extra.account?.queue.runNow();
      refetchServerState();
    }
  };

  const start = () => {
    unsubscribeFunctions = [
      services.network.subscribe(handleConnectionChange),
      services.appState.subscribe(isActive => isActive && refetchServerState()),
    ];
    return store.dispatch(launchApp());
  };

  const stop = async () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    queryClient.clear();
    await extra.account?.close();
  };

  return {store, queryClient, start, stop};
};
