import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';
import SectionCard from '@components/cards/SectionCard';
import Chip from '@components/chips/Chip';
import Notice from '@components/feedback/Notice';
import OfflineBanner from '@components/feedback/OfflineBanner';
import ScreenHeader from '@components/headers/ScreenHeader';
import Screen from '@components/layout/Screen';
import SessionEvidence from '@components/session/SessionEvidence';
import SessionTimelineCard from '@components/session/SessionTimelineCard';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import LocationResult from '@components/visit/LocationResult';
import {SCREENS} from '@constants/screens';
import {useSessionTimeText} from '@hooks/useSessionTimeText';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectSession} from '@redux/selectors/evidence';
import {selectSessionJobCounts} from '@redux/selectors/jobs';
import {describeJobCounts} from '@utils/describeJobCounts';

const SessionDetailScreen = ({loanCase, navigation, route}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDuration} = useFormatters();
  const {caseId, sessionId} = route.params;
  const session = useSelector(state => selectSession(state, caseId, sessionId));
  const jobCounts = useSelector(state =>
    selectSessionJobCounts(state, caseId, sessionId),
  );
  const timeText = useSessionTimeText(session);

  return (
    <Screen
      header={
        <ScreenHeader title={loanCase.borrowerName} subtitle={timeText} />
      }
      bottomBar={<ActiveVisitBar />}>
      <OfflineBanner />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {session.endedAt && (
          <Chip
            icon="clock-outline"
            label={formatDuration(session.durationMs)}
          />
        )}
        <Chip {...describeJobCounts(jobCounts)} />
      </View>
      <LocationResult session={session} />
      {session.wasInterrupted && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('session.interrupted')}
        />
      )}
      {session.isLocationMocked && (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          message={t('session.mockedLocation')}
        />
      )}
      <SessionTimelineCard loanCase={loanCase} session={session} />
      {session.notes && (
        <SectionCard title={t('session.notes')}>
          <AppText>{session.notes}</AppText>
        </SectionCard>
      )}
      <SessionEvidence session={session} />
      <Button
        label={t('session.openCase')}
        icon="clipboard-text-outline"
        variant="secondary"
        onPress={() =>
          navigation.navigate(SCREENS.caseDetail, {caseId}, {pop: true})
        }
      />
    </Screen>
  );
};

export default SessionDetailScreen;
