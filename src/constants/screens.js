/** Route names. A comment lists the route's parameters. */
export const SCREENS = {
  signIn: 'SignIn',
  codeEntry: 'CodeEntry', // {phone, resendAfterSeconds}
  tabs: 'Tabs',
  assigned: 'Assigned',
  completed: 'Completed',
  recent: 'Recent',
  uploads: 'Uploads',
  settings: 'Settings',
  permissions: 'Permissions',
  caseDetail: 'CaseDetail', // {caseId, isStartSheetOpen?}
  editCase: 'EditCase', // {caseId}
  emiCalculator: 'EmiCalculator', // {caseId}
  sessionDetail: 'SessionDetail', // {caseId, sessionId}
  visit: 'Visit',
  camera: 'Camera', // {section}
  photoViewer: 'PhotoViewer', // {caseId, mediaId, sessionId?}
  deleteMedia: 'DeleteMedia', // {caseId}
};
