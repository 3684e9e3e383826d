import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Chip from '@components/chips/Chip';
import LocationCheckChip from '@components/chips/LocationCheckChip';
import {useIsCompact} from '@hooks/useIsCompact';
import {useSessionLink} from '@hooks/useSessionLink';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectCase} from '@redux/selectors/cases';
import {selectSessionJobCounts} from '@redux/selectors/jobs';
import {describeJobCounts} from '@utils/describeJobCounts';

import Card from './Card';

const RecentSessionCard = ({session}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDuration, formatTime, formatTimeRange} = useFormatters();
  const isCompact = useIsCompact();
  const {isRunning, openSession} = useSessionLink(session);
  const {id: sessionId, caseId, startedAt, endedAt} = session;
  const borrowerName = useSelector(
    state => selectCase(state, caseId)?.borrowerName,
  );
  const jobCounts = useSelector(state =>
    selectSessionJobCounts(state, caseId, sessionId),
  );

  const duration = endedAt && (
    <AppText variant="value">{formatDuration(session.durationMs)}</AppText>
  );

  return (
    <Card onPress={openSession}>
      <View>
        <View style={tw`flex-row gap-3`}>
          <AppText variant="cardTitle" numberOfLines={3} style={tw`flex-1`}>
            {borrowerName}
          </AppText>
          {!isCompact && duration}
        </View>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
          <AppText variant="caption" color="textMuted">
            {endedAt
              ? formatTimeRange(startedAt, endedAt)
              : t('lists.recent.startedAt', {time: formatTime(startedAt)})}
          </AppText>
          {isCompact && duration}
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <LocationCheckChip
          locationCheck={session.locationCheck}
          distanceM={session.distanceStartM}
        />
        {isRunning ? (
          <Chip
            label={t('lists.recent.running')}
            icon="record-circle-outline"
            tone="danger"
          />
        ) : (
          <Chip {...describeJobCounts(jobCounts)} />
        )}
        {!isRunning && (session.wasInterrupted || !endedAt) && (
          <Chip
            label={t('lists.recent.interrupted')}
            icon="alert-outline"
            tone="warning"
          />
        )}
      </View>
    </Card>
  );
};

export default memo(RecentSessionCard);
