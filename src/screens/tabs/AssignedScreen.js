import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import AssignedCaseCard from '@components/cards/AssignedCaseCard';
import EmptyState from '@components/feedback/EmptyState';
import SearchField from '@components/inputs/SearchField';
import TabScreen from '@components/layout/TabScreen';
import {selectAssignedCases} from '@redux/selectors/cases';
import {searchCases} from '@utils/searchCases';

const renderCase = ({item}) => <AssignedCaseCard loanCase={item} />;

const AssignedScreen = () => {
  const {t} = useTranslation();
  const cases = useSelector(selectAssignedCases);
  const [query, setQuery] = useState('');
  const matchingCases = useMemo(
    () => searchCases(cases, query),
    [cases, query],
  );
  const hasCases = cases.length > 0;

  return (
    <TabScreen
      hasAge
      title={t('lists.assigned.title')}
      summary={
        hasCases ? t('lists.assigned.summary', {count: cases.length}) : null
      }
      items={matchingCases}
      renderItem={renderCase}
      toolbar={
        hasCases && <SearchField value={query} onChangeText={setQuery} />
      }
      emptyState={
        hasCases ? (
          <EmptyState
            icon="magnify"
            title={t('lists.search.emptyTitle')}
            message={t('lists.search.emptyMessage')}
          />
        ) : (
          <EmptyState
            icon="clipboard-check-outline"
            title={t('lists.assigned.emptyTitle')}
            message={t('lists.assigned.emptyMessage')}
          />
        )
      }
    />
  );
};

export default AssignedScreen;
