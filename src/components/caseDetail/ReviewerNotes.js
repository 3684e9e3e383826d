import {useTranslation} from 'react-i18next';

import Notice from '@components/feedback/Notice';

/** Renders nothing when `notes` is null. */
const ReviewerNotes = ({notes}) => {
  const {t} = useTranslation();
  return notes ? (
    <Notice
      tone="warning"
      icon="message-alert-outline"
      title={t('caseDetail.reviewerNotes')}
      message={notes}
    />
  ) : null;
};

export default ReviewerNotes;
