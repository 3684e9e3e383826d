import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import IconText from '@components/base/IconText';
import Notice from '@components/feedback/Notice';
import {selectIsOffline} from '@redux/selectors/app';
import {selectEvidenceSummary} from '@redux/selectors/evidence';
import {describeJobFailure} from '@utils/describeJob';

import PendingUploads from './PendingUploads';

/** Says whether a completed case can be forwarded, and otherwise why not. */
const ForwardStatus = ({caseId, forwardState}) => {
  const {t} = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const {mediaCount} = useSelector(state =>
    selectEvidenceSummary(state, caseId),
  );
  const {status, forwardJob, missingEvidence} = forwardState;

  const renderLine = (icon, color, text) => (
    <IconText icon={icon} color={color} variant="captionStrong">
      {text}
    </IconText>
  );

  switch (status) {
    case 'ready':
      return renderLine(
        'cloud-check-outline',
        'success',
        t('lists.forward.ready', {count: mediaCount}),
      );
    case 'uploadsPending':
      return <PendingUploads caseId={caseId} {...forwardState} />;
    case 'evidenceMissing':
      return renderLine(
        'alert-outline',
        'warning',
        t(`lists.forward.missing.${missingEvidence.join('_')}`),
      );
    case 'visitRunning':
      return renderLine(
        'record-circle-outline',
        'warning',
        t('errors.visit_running'),
      );
    case 'failed':
      return renderLine(
        'alert-circle-outline',
        'danger',
        describeJobFailure(forwardJob),
      );
    default:
      return (
        <Notice
          tone="info"
          icon="send-clock-outline"
          message={t(
            isOffline || forwardJob.lastError
              ? 'lists.forward.queued'
              : 'lists.forward.sending',
          )}
        />
      );
  }
};

export default ForwardStatus;
