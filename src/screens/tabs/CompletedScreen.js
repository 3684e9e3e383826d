import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import CompletedCaseCard from '@components/cards/CompletedCaseCard';
import EmptyState from '@components/feedback/EmptyState';
import TabScreen from '@components/layout/TabScreen';
import {useCaseSearch} from '@hooks/useCaseSearch';
import {
  selectCompletedCases,
  selectUnforwardedCount,
} from '@redux/selectors/cases';

const renderCase = ({item}) => <CompletedCaseCard loanCase={item} />;

const summarizeCounts = (countsByStatus, t) =>
  Object.entries(countsByStatus)
    .filter(([, count]) => count > 0)
    .map(([status, count]) => t(`lists.completed.summary.${status}`, {count}))
    .join(' · ') || null;

const CompletedScreen = () => {
  const {t} = useTranslation();
  const cases = useSelector(selectCompletedCases);
  const {query, setQuery, matchingCases} = useCaseSearch(cases);
  const unforwardedCount = useSelector(selectUnforwardedCount);
  const forwardedCount = cases.filter(
    ({status}) => status === 'forwarded',
  ).length;

  return (
    <TabScreen
      title={t('lists.completed.title')}
      summary={summarizeCounts(
        {completed: unforwardedCount, forwarded: forwardedCount},
        t,
      )}
      items={matchingCases}
      renderItem={renderCase}
      query={query}
      onQueryChange={setQuery}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t('lists.completed.emptyTitle')}
          message={t('lists.completed.emptyMessage')}
        />
      }
    />
  );
};

export default CompletedScreen;
