import {useQuery} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {findFile} from '@records/mediaRecords';
import {loadMediaFile, loadThumbnail} from '@redux/thunks/media';

const useFileUri = ({key, loadPath, isEnabled}) => {
  const dispatch = useDispatch();
  const {files} = useServices();
  const query = useQuery({
    queryKey: ['media', ...key],
    queryFn: async () => files.getUri(await dispatch(loadPath())),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    uri: query.data ?? null,
    isLoading: query.isLoading,
    error: query.error,
    retry: query.refetch,
  };
};

/** Returns `{uri, isLoading, error, retry}` for a photo's thumbnail. */
export const useThumbnailUri = media =>
  useFileUri({
    key: ['thumbnail', media.id, media.thumbnailPath],
    loadPath: () => loadThumbnail(media),
    isEnabled: true,
  });

/** Returns the same for a full file. The `uri` changes when its upload removes the local copy. */
export const useMediaUri = (media, {chunkIndex = 0, isEnabled = true} = {}) =>
  useFileUri({
    key: ['file', media.id, chunkIndex, findFile(media, chunkIndex)?.localPath],
    loadPath: () => loadMediaFile(media, chunkIndex),
    isEnabled,
  });
