import {useQuery} from '@tanstack/react-query';

import {useServices} from '@providers/ServicesProvider';
import {readStorageLevel} from '@recording/storageLevel';

/** The officer can free space in another app while the result is on screen. */
const REFETCH_INTERVAL_MS = 2000;

export const useStorageLevel = () => {
  const {files} = useServices();
  const {data: storageLevel = 'ok'} = useQuery({
    queryKey: ['device', 'storageLevel'],
    queryFn: () => readStorageLevel(files),
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
  return storageLevel;
};
