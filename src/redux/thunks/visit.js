import {putRecord, removeRecord} from '@records/changes';
import {updateRecords} from './updateRecords';

/** Call it when the borrower has agreed to the recording. */
export const startVisit =
  caseId =>
  (dispatch, getState, {account}) =>
    account.visits.start(caseId, getState().app.config);

const normalizeNotes = notes => notes.trim() || null;

/** Stores the running visit's draft notes, which become its notes if it is interrupted. */
export const saveDraftNotes = notes =>
  updateRecords(({meta}) =>
    meta.visit
      ? [putRecord('meta', {...meta.visit, draftNotes: normalizeNotes(notes)})]
      : [],
  );

export const endVisit =
  (notes = '') =>
  (dispatch, getState, {account}) =>
    account.visits.end({notes: normalizeNotes(notes)});

export const dismissVisitNotice = () =>
  updateRecords(({meta}) =>
    meta.visitNotice ? [removeRecord('meta', meta.visitNotice)] : [],
  );
