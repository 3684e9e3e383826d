import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import RecentSessionCard from '@components/cards/RecentSessionCard';
import EmptyState from '@components/feedback/EmptyState';
import SectionLabel from '@components/headers/SectionLabel';
import TabScreen from '@components/layout/TabScreen';
import {useCaseSearch} from '@hooks/useCaseSearch';
import {useCurrentTimeMs} from '@hooks/useCurrentTimeMs';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectCases} from '@redux/selectors/cases';
import {selectRecentSessions} from '@redux/selectors/evidence';

/** Keeps "Today" and "Yesterday" right when the screen stays mounted past midnight. */
const DAY_CHECK_INTERVAL_MS = 60_000;

const RecentScreen = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDay} = useFormatters();
  const sessions = useSelector(selectRecentSessions);
  const {query, setQuery, matchingCases} = useCaseSearch(
    useSelector(selectCases),
  );
  const matchingCaseIds = new Set(matchingCases.map(({id}) => id));
  const matchingSessions = sessions.filter(({caseId}) =>
    matchingCaseIds.has(caseId),
  );
  const weekStartedAt = dayjs(useCurrentTimeMs(DAY_CHECK_INTERVAL_MS))
    .subtract(1, 'week')
    .toISOString();
  const weekSessionCount = sessions.filter(
    ({startedAt}) => startedAt >= weekStartedAt,
  ).length;

  const renderSession = ({item: session, index}) => {
    const isFirstOfDay =
      index === 0 ||
      !dayjs(session.startedAt).isSame(
        matchingSessions[index - 1].startedAt,
        'day',
      );
    return (
      <>
        {isFirstOfDay && (
          <SectionLabel style={tw.style('mb-3', index > 0 && 'mt-1')}>
            {formatDay(session.startedAt)}
          </SectionLabel>
        )}
        <RecentSessionCard session={session} />
      </>
    );
  };

  return (
    <TabScreen
      title={t('lists.recent.title')}
      summary={
        weekSessionCount > 0
          ? t('lists.recent.summary', {count: weekSessionCount})
          : null
      }
      items={matchingSessions}
      renderItem={renderSession}
      query={query}
      onQueryChange={setQuery}
      emptyState={
        <EmptyState
          icon="history"
          title={t('lists.recent.emptyTitle')}
          message={t('lists.recent.emptyMessage')}
        />
      }
    />
  );
};

export default RecentScreen;
