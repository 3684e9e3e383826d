import i18n from '@translations/i18n';

/** Returns the `{label, icon, tone}` that summarizes unsent jobs. A failure takes precedence. */
export const describeJobCounts = ({pendingCount, failedCount}) => {
  if (failedCount > 0) {
    return {
      label: i18n.t('uploads.state.failed', {count: failedCount}),
      icon: 'cloud-alert-outline',
      tone: 'danger',
    };
  }
  if (pendingCount > 0) {
    return {
      label: i18n.t('uploads.state.pending', {count: pendingCount}),
      icon: 'cloud-upload-outline',
      tone: 'info',
    };
  }
  return {
    label: i18n.t('uploads.state.uploaded'),
    icon: 'cloud-check-outline',
    tone: 'neutral',
  };
};

/** Returns "2 uploads pending · 1 failed", without a count of zero. */
export const formatJobCounts = ({pendingCount, failedCount}) =>
  [
    pendingCount > 0 && i18n.t('uploads.pendingCount', {count: pendingCount}),
    failedCount > 0 && i18n.t('uploads.state.failed', {count: failedCount}),
  ]
    .filter(Boolean)
    .join(' · ');
