import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import RecordingPlayer from '@components/audio/RecordingPlayer';
import AppText from '@components/base/AppText';
import Divider from '@components/base/Divider';
import IconText from '@components/base/IconText';
import SectionCard from '@components/cards/SectionCard';
import {usePlayingId} from '@hooks/media/usePlayingId';
import {filterMedia} from '@utils/filterMedia';

import VisitRow from './VisitRow';

/** `media` is null while it is not known, which hides the players. */
const VisitsCard = ({sessions, media, action}) => {
  const {t} = useTranslation();
  const [playingId, setPlayingId] = usePlayingId();

  const renderAudio = session => {
    const [audio] = filterMedia(media, 'audio', session.id);
    return audio ? (
      <RecordingPlayer
        audio={audio}
        playingId={playingId}
        onPlayingIdChange={setPlayingId}
      />
    ) : (
      <IconText icon="microphone-off">{t('session.noAudio')}</IconText>
    );
  };

  return (
    <SectionCard title={t('caseDetail.visits')} action={action}>
      {sessions.length === 0 && (
        <AppText color="textMuted">{t('caseDetail.noVisits')}</AppText>
      )}
      {sessions.map((session, index) => (
        <Fragment key={session.id}>
          {index > 0 && <Divider />}
          <VisitRow session={session}>{media && renderAudio(session)}</VisitRow>
        </Fragment>
      ))}
    </SectionCard>
  );
};

export default VisitsCard;
