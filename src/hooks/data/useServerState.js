import {useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectIsOffline,
  selectIsSignInExpired,
  selectLaunchPhase,
  selectOfficer,
} from '@redux/selectors/app';
import {refreshConfig} from '@redux/thunks/settings';
import {syncCases} from '@redux/thunks/sync';

const CONFIG_INTERVAL_MS = 15 * 60_000;
const SYNC_INTERVAL_MS = 2 * 60_000;
const OFFLINE_SYNC_INTERVAL_MS = 20_000;

/** Keeps the stored AppConfig current. Mount it once, above the update gate. */
export const useConfigRefresh = () => {
  const dispatch = useDispatch();
  useQuery({
    queryKey: ['server', 'config'],
    queryFn: () => dispatch(refreshConfig()),
    enabled: useSelector(selectLaunchPhase) === 'ready',
    refetchInterval: CONFIG_INTERVAL_MS,
    gcTime: 0,
  });
};

/** Keeps the cases in sync while mounted. `refresh()` never rejects; `error` has the last failure. */
export const useCaseSync = () => {
  const dispatch = useDispatch();
  const officer = useSelector(selectOfficer);
  const isSignInExpired = useSelector(selectIsSignInExpired);
  const isOffline = useSelector(selectIsOffline);
  const query = useQuery({
    queryKey: ['server', 'cases', officer?.id],
    queryFn: async () => {
      await dispatch(syncCases());
      return null;
    },
    enabled: officer !== null && !isSignInExpired,
    refetchInterval: isOffline ? OFFLINE_SYNC_INTERVAL_MS : SYNC_INTERVAL_MS,
    staleTime: SYNC_INTERVAL_MS,
    gcTime: 0,
  });
  return {
    refresh: query.refetch,
    isSyncing: query.isFetching,
    error: query.error,
  };
};
