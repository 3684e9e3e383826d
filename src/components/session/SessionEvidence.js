import {useSelector} from 'react-redux';

import DocumentsCard from '@components/media/DocumentsCard';
import MediaLoadState from '@components/media/MediaLoadState';
import PhotosCard from '@components/media/PhotosCard';
import {useCaseMedia} from '@hooks/data/useCaseMedia';
import {selectCanChangeMedia} from '@redux/selectors/cases';
import {filterMedia} from '@utils/filterMedia';

import RecordingCard from './RecordingCard';

const SessionEvidence = ({session}) => {
  const {id: sessionId, caseId} = session;
  const {media, isLoading, error, retry} = useCaseMedia(caseId);
  const canChange = useSelector(state => selectCanChangeMedia(state, caseId));
  if (isLoading || error) {
    return <MediaLoadState error={error} onRetry={retry} />;
  }
  return (
    <>
      <RecordingCard
        session={session}
        audio={filterMedia(media, 'audio', sessionId)[0]}
        canDelete={canChange}
      />
      <PhotosCard
        photos={filterMedia(media, 'photo', sessionId)}
        sessionId={sessionId}
        importSession={canChange ? session : null}
      />
      <DocumentsCard
        caseId={caseId}
        sessionId={sessionId}
        documents={filterMedia(media, 'document', sessionId)}
      />
    </>
  );
};

export default SessionEvidence;
