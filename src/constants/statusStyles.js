export const CASE_STATUS_STYLES = {
  assigned: {tone: 'neutral', icon: 'clipboard-text-outline'},
  in_progress: {tone: 'info', icon: 'progress-clock'},
  completed: {tone: 'success', icon: 'check'},
  forwarded: {tone: 'info', icon: 'send-check-outline'},
  rework: {tone: 'warning', icon: 'backup-restore'},
  accepted: {tone: 'success', icon: 'check-decagram-outline'},
};

export const LOCATION_CHECK_STYLES = {
  pass: {tone: 'success', icon: 'map-marker-check-outline'},
  warn: {tone: 'warning', icon: 'map-marker-alert-outline'},
  fail: {tone: 'danger', icon: 'map-marker-remove-outline'},
};
