import {useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {selectCase} from '@redux/selectors/cases';
import {selectCaseMedia, toVisibleMedia} from '@redux/selectors/evidence';
import {fetchCaseMedia} from '@redux/thunks/media';

/** Returns a case's undeleted media, oldest first. An accepted case's is fetched on demand. */
export const useCaseMedia = caseId => {
  const dispatch = useDispatch();
  const storedMedia = useSelector(state => selectCaseMedia(state, caseId));
  const isAccepted = useSelector(
    state => selectCase(state, caseId)?.status === 'accepted',
  );
  const isRemote = isAccepted && storedMedia.length === 0;
  const query = useQuery({
    queryKey: ['media', 'case', caseId],
    queryFn: () => dispatch(fetchCaseMedia(caseId)),
    select: toVisibleMedia,
    enabled: isRemote,
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    media: (isRemote && query.data) || storedMedia,
    isLoading: query.isLoading,
    error: query.error,
    retry: query.refetch,
  };
};
