import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import Button from '@components/buttons/Button';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {selectEvidenceSummary} from '@redux/selectors/evidence';
import {completeCase} from '@redux/thunks/cases';
import {showToast} from '@utils/toasts';

const CompleteCaseButton = ({caseId, style}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {missingEvidence} = useSelector(state =>
    selectEvidenceSummary(state, caseId),
  );
  const isReady = missingEvidence.length === 0;
  const [complete, isCompleting] = useAsyncAction(async () => {
    await dispatch(completeCase(caseId));
    showToast(t('caseDetail.completed'));
  });
  const explainMissingEvidence = () =>
    showToast(t(`caseDetail.needs.${missingEvidence.join('_')}`), 'info');

  return (
    <Button
      label={t('caseDetail.complete')}
      variant={isReady ? 'primary' : 'unavailable'}
      isLoading={isCompleting}
      style={style}
      onPress={isReady ? complete : explainMissingEvidence}
    />
  );
};

export default CompleteCaseButton;
