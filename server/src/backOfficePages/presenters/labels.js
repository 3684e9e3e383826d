export const STATUS_CHIPS = {
  assigned: {
    label: 'Assigned',
    tone: 'neutral',
    icon: 'clipboard-text-outline',
  },
  in_progress: {label: 'In progress', tone: 'info', icon: 'progress-clock'},
  completed: {label: 'Completed', tone: 'success', icon: 'check'},
  forwarded: {label: 'Forwarded', tone: 'info', icon: 'send-check-outline'},
  rework: {label: 'Rework', tone: 'warning', icon: 'backup-restore'},
  accepted: {
    label: 'Accepted',
    tone: 'success',
    icon: 'check-decagram-outline',
  },
};

export const LOCATION_CHECK_CHIPS = {
  pass: {
    label: 'At the expected place',
    tone: 'success',
    icon: 'map-marker-check-outline',
  },
  warn: {
    label: 'Near the expected place',
    tone: 'warning',
    icon: 'map-marker-alert-outline',
  },
  fail: {
    label: 'Far from the expected place',
    tone: 'danger',
    icon: 'map-marker-remove-outline',
  },
};

export const LOAN_FIELD_LABELS = {
  loanAmount: 'Loan amount',
  emi: 'Monthly EMI',
  ratePct: 'Rate',
  tenureMonths: 'Tenure',
  borrowerName: 'Borrower',
  borrowerPhone: 'Phone',
  dealNumber: 'Deal number',
};

export const CASE_FIELD_LABELS = {
  ...LOAN_FIELD_LABELS,
  expectedAddress: 'Address',
  expectedLat: 'Latitude',
  expectedLng: 'Longitude',
};

export const SECTION_LABELS = {
  business: 'Business',
  residence: 'Residence',
  mortgage: 'Mortgage',
  other: 'Other',
  none: 'No section',
};

export const GAP_REASON_LABELS = {
  call: 'Phone call',
  silence: 'No sound from the microphone',
};

export const ROLE_LABELS = {
  reviewer: 'Reviewer',
  administrator: 'Administrator',
};

export const USER_TYPE_TEXTS = {
  officer: {
    path: '/office/officers',
    title: 'Officers',
    description: 'They visit borrowers with the Doorstep app.',
    addLabel: 'Add officer',
    phoneHint: 'With the country code. They sign in to the app with it.',
  },
  staff: {
    path: '/office/staff',
    title: 'Staff',
    description: 'Reviewers and administrators, who use this back office.',
    addLabel: 'Add staff member',
    phoneHint: 'With the country code. They sign in here with it.',
  },
};
