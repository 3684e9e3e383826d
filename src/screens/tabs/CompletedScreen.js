import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import CompletedCaseCard from '@components/cards/CompletedCaseCard';
import EmptyState from '@components/feedback/EmptyState';
import TabScreen from '@components/layout/TabScreen';
import {selectCompletedCases} from '@redux/selectors/cases';

const renderCase = ({item}) => <CompletedCaseCard loanCase={item} />;

const summarizeCases = (cases, t) =>
  ['completed', 'forwarded']
    .map(status => ({
      status,
      count: cases.filter(loanCase => loanCase.status === status).length,
    }))
    .filter(({count}) => count > 0)
    .map(({status, count}) => t(`lists.completed.summary.${status}`, {count}))
    .join(' · ') || null;

const CompletedScreen = () => {
  const {t} = useTranslation();
  const cases = useSelector(selectCompletedCases);
  return (
    <TabScreen
      title={t('lists.completed.title')}
      summary={summarizeCases(cases, t)}
      items={cases}
      renderItem={renderCase}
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
