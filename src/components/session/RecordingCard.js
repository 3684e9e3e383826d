import {useTranslation} from 'react-i18next';

import RecordingPlayer from '@components/audio/RecordingPlayer';
import AppText from '@components/base/AppText';
import IconText from '@components/base/IconText';
import SectionCard from '@components/cards/SectionCard';
import DeleteMediaButton from '@components/media/DeleteMediaButton';
import {usePlayingId} from '@hooks/media/usePlayingId';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {formatTimer} from '@utils/formatters';

const GAP_ICONS = {call: 'phone-paused', silence: 'microphone-off'};

/** A session's `audio`, which can be undefined, with its gaps and the borrower's consent. */
const RecordingCard = ({session, audio, canDelete}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDuration, formatTime} = useFormatters();
  const [playingId, setPlayingId] = usePlayingId();
  return (
    <SectionCard
      title={t('session.recording')}
      action={
        audio &&
        canDelete && (
          <DeleteMediaButton
            media={audio}
            hasOutline={false}
            style={tw`-m-3`}
          />
        )
      }>
      {audio ? (
        <RecordingPlayer
          audio={audio}
          playingId={playingId}
          onPlayingIdChange={setPlayingId}
        />
      ) : (
        <AppText color="textMuted">{t('session.noAudio')}</AppText>
      )}
      {session.audioGaps.map(({offsetMs, durationMs, reason}) => (
        <IconText key={offsetMs} icon={GAP_ICONS[reason]} color="warning">
          {t(`session.gap.${reason}`, {
            position: formatTimer(offsetMs),
            duration: formatDuration(durationMs),
          })}
        </IconText>
      ))}
      {session.consentConfirmedAt && (
        <IconText icon="account-check-outline">
          {t('session.consent', {time: formatTime(session.consentConfirmedAt)})}
        </IconText>
      )}
    </SectionCard>
  );
};

export default RecordingCard;
