import {useTranslation} from 'react-i18next';

import InfoRow from '@components/base/InfoRow';
import Card from '@components/cards/Card';
import CaseMap from '@components/maps/CaseMap';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {describeGeotag} from '@utils/describeGeotag';

/** Where and when a session started and ended. */
const SessionTimelineCard = ({loanCase, session}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatTime, formatDistance} = useFormatters();
  const start = {
    lat: session.startLat,
    lng: session.startLng,
    accuracyM: session.startAccuracyM,
  };
  const end = {
    lat: session.endLat,
    lng: session.endLng,
    accuracyM: session.endAccuracyM,
  };
  return (
    <Card style={tw`overflow-hidden pt-0`}>
      <CaseMap
        loanCase={loanCase}
        position={start}
        locationCheck={session.locationCheck}
        style={tw`-mx-4`}
      />
      <InfoRow
        icon="map-marker-outline"
        title={t('session.started', {time: formatTime(session.startedAt)})}
        caption={describeGeotag(start, formatDistance)}
      />
      {session.endedAt ? (
        <InfoRow
          icon="flag-checkered"
          title={t('session.ended', {time: formatTime(session.endedAt)})}
          caption={describeGeotag(end, formatDistance)}
        />
      ) : (
        <InfoRow
          icon="flag-checkered"
          tone="neutral"
          title={t('session.notEnded')}
        />
      )}
    </Card>
  );
};

export default SessionTimelineCard;
