import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import TextButton from '@components/buttons/TextButton';
import CaseActions from '@components/caseDetail/CaseActions';
import CaseEvidence from '@components/caseDetail/CaseEvidence';
import CompletionChecklist from '@components/caseDetail/CompletionChecklist';
import ExpectedLocationCard from '@components/caseDetail/ExpectedLocationCard';
import LoanCard from '@components/caseDetail/LoanCard';
import LockNotice from '@components/caseDetail/LockNotice';
import ReviewerNotes from '@components/caseDetail/ReviewerNotes';
import CaseStatusChip from '@components/chips/CaseStatusChip';
import Notice from '@components/feedback/Notice';
import OfflineBanner from '@components/feedback/OfflineBanner';
import ScreenHeader from '@components/headers/ScreenHeader';
import Screen from '@components/layout/Screen';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import InterruptedVisitNotice from '@components/visit/InterruptedVisitNotice';
import StartVisitSheet from '@components/visit/StartVisitSheet';
import {useIsCompact} from '@hooks/useIsCompact';
import {useTheme} from '@providers/ThemeProvider';
import {selectLockReason} from '@redux/selectors/cases';
import {selectRunningSession} from '@redux/selectors/visit';
import {showToast} from '@utils/toasts';

const CaseDetailScreen = ({loanCase, navigation, route}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isCompact = useIsCompact();
  const {id: caseId, status, reworkNotes} = loanCase;
  const lockReason = useSelector(state => selectLockReason(state, caseId));
  const runningSession = useSelector(selectRunningSession);
  const isEditable = lockReason === null;
  // A queued forward keeps its panel, which offers the retry after a failure.
  const hasActions =
    (isEditable || lockReason === 'forwardQueued') &&
    runningSession?.caseId !== caseId;

  const openStartSheet = () =>
    runningSession
      ? showToast(t('errors.visit_running'), 'info')
      : navigation.setParams({isStartSheetOpen: true});

  return (
    <Screen
      header={
        <ScreenHeader
          title={loanCase.borrowerName}
          subtitle={loanCase.dealNumber}>
          {!isCompact && <CaseStatusChip status={status} />}
        </ScreenHeader>
      }
      bottomBar={<ActiveVisitBar />}
      footer={
        hasActions && (
          <CaseActions
            loanCase={loanCase}
            canStartVisit={runningSession === null}
            onStartVisit={openStartSheet}
          />
        )
      }>
      {isCompact && <CaseStatusChip status={status} style={tw`self-start`} />}
      <OfflineBanner />
      <InterruptedVisitNotice caseId={caseId} />
      <LockNotice caseId={caseId} />
      {isEditable && <ReviewerNotes notes={reworkNotes} />}
      {hasActions && status === 'in_progress' && (
        <CompletionChecklist caseId={caseId} />
      )}
      <ExpectedLocationCard loanCase={loanCase} />
      <LoanCard loanCase={loanCase} isEditable={isEditable} />
      {status === 'assigned' ? (
        <Notice
          icon="information-outline"
          message={t('caseDetail.notVisited')}
        />
      ) : (
        <CaseEvidence
          caseId={caseId}
          visitsAction={
            isEditable &&
            status === 'completed' && (
              <TextButton
                label={t('caseDetail.newVisit')}
                onPress={openStartSheet}
              />
            )
          }
        />
      )}
      {route.params.isStartSheetOpen && (
        <StartVisitSheet
          loanCase={loanCase}
          onClose={() => navigation.setParams({isStartSheetOpen: false})}
        />
      )}
    </Screen>
  );
};

export default CaseDetailScreen;
