import {removeRecord} from '@records/changes';
import {updateRecords} from './updateRecords';

/** Call it when the borrower has agreed to the recording. */
export const startVisit =
  caseId =>
  (dispatch, getState, {account}) =>
    account.visits.start(caseId, getState().app.config);

export const endVisit =
  (notes = '') =>
  (dispatch, getState, {account}) =>
    account.visits.end({notes: notes.trim() || null});

export const dismissVisitNotice = () =>
  updateRecords(({meta}) =>
    meta.visitNotice ? [removeRecord('meta', meta.visitNotice)] : [],
  );
