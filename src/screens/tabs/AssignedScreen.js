import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import AssignedCaseCard from '@components/cards/AssignedCaseCard';
import EmptyState from '@components/feedback/EmptyState';
import TabScreen from '@components/layout/TabScreen';
import {useCaseSearch} from '@hooks/useCaseSearch';
import {selectAssignedCases} from '@redux/selectors/cases';

const renderCase = ({item}) => <AssignedCaseCard loanCase={item} />;

const AssignedScreen = () => {
  const {t} = useTranslation();
  const cases = useSelector(selectAssignedCases);
  const {query, setQuery, matchingCases} = useCaseSearch(cases);

  return (
    <TabScreen
      hasAge
      title={t('lists.assigned.title')}
      summary={
        cases.length > 0
          ? t('lists.assigned.summary', {count: cases.length})
          : null
      }
      items={matchingCases}
      renderItem={renderCase}
      query={query}
      onQueryChange={setQuery}
      emptyState={
        <EmptyState
          icon="clipboard-check-outline"
          title={t('lists.assigned.emptyTitle')}
          message={t('lists.assigned.emptyMessage')}
        />
      }
    />
  );
};

export default AssignedScreen;
