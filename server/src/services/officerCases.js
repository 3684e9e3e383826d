import {isCaseOpen, listMissingEvidence} from '@doorstep/domain/caseStatus.js';
import {calculateCaseEmi} from '@doorstep/domain/emi.js';
import {EDITABLE_FIELDS} from '@doorstep/domain/loanFields.js';
import {pickDefined} from '../collections.js';
import {runTransaction} from '../database/queries.js';
import {errors} from '../errors.js';
import {listFieldChanges} from './audit.js';
import {getReadableCase, lockCaseForOfficer} from './caseAccess.js';
import {recordCaseChange, requireNextStatus} from './caseChanges.js';
import {attachEvidence, listMedia} from './evidence.js';
import {CASE_RULES, parsePresentFields} from './fields.js';

export const listCaseMedia = async ({database}, officer, caseId) => {
  await getReadableCase(database, officer, caseId);
  return listMedia(database, [caseId]);
};

export const editCase = ({database}, officer, caseId, input) =>
  runTransaction(database, async transaction => {
    const loanCase = await lockCaseForOfficer(transaction, officer, caseId);
    const editedValues = parsePresentFields(
      CASE_RULES,
      pickDefined(input, EDITABLE_FIELDS),
    );
    const values = {
      ...editedValues,
      emi: calculateCaseEmi({...loanCase, ...editedValues}),
    };
    const changes = listFieldChanges(loanCase, values);
    if (changes.length === 0) {
      return loanCase;
    }
    if (!isCaseOpen(loanCase.status)) {
      throw errors.caseClosed();
    }
    return recordCaseChange(transaction, officer, loanCase, {
      action: 'case.edited',
      details: {changes},
      values,
    });
  });

/**
 * Runs `operation(transaction, loanCase)` once for `operationId`. When a response is lost, a
 * reviewer can return the case before the retry arrives, so the status cannot identify a repeat.
 */
const runOnce = (database, officer, {caseId, operationId}, operation) =>
  database.transaction(async transaction => {
    const loanCase = await lockCaseForOfficer(transaction, officer, caseId);
    const insertedRows = await transaction('caseOperations')
      .insert({caseId, operationId}, ['operationId'])
      .onConflict()
      .ignore();
    if (insertedRows.length === 0) {
      return loanCase;
    }
    if (loanCase.officerId !== officer.id) {
      throw errors.caseReassigned();
    }
    return operation(transaction, loanCase);
  });

const assertEvidenceComplete = evidence => {
  const missing = listMissingEvidence(evidence);
  if (missing.length > 0) {
    throw errors.evidenceMissing(missing);
  }
};

const isFullyStored = (item, sessions) => {
  const chunkCount =
    sessions.find(({audioMediaId}) => audioMediaId === item.id)
      ?.audioChunkCount ?? 0;
  return (
    item.files.every(({remoteKey}) => remoteKey !== null) &&
    item.files.filter(({chunkIndex}) => chunkIndex < chunkCount).length ===
      chunkCount
  );
};

const assertUploadsDone = ({sessions, media}, expectedMediaIds) => {
  const knownIds = new Set(media.map(({id}) => id));
  const isDone =
    expectedMediaIds.every(id => knownIds.has(id)) &&
    media.every(item => item.deleted || isFullyStored(item, sessions));
  if (!isDone) {
    throw errors.uploadsPending();
  }
};

export const completeCase = ({database}, officer, caseId, {operationId}) =>
  runOnce(
    database,
    officer,
    {caseId, operationId},
    async (transaction, loanCase) => {
      if (loanCase.status === 'completed') {
        return loanCase;
      }
      const status = requireNextStatus(loanCase, 'complete');
      const [evidence] = await attachEvidence(transaction, [loanCase]);
      assertEvidenceComplete(evidence);
      return recordCaseChange(transaction, officer, loanCase, {
        action: 'case.completed',
        values: {status},
      });
    },
  );

export const forwardCase = (
  {database},
  officer,
  caseId,
  {operationId, mediaIds},
) =>
  runOnce(
    database,
    officer,
    {caseId, operationId},
    async (transaction, loanCase) => {
      const status = requireNextStatus(loanCase, 'forward');
      const [evidence] = await attachEvidence(transaction, [loanCase]);
      assertUploadsDone(evidence, mediaIds);
      assertEvidenceComplete(evidence);
      return recordCaseChange(transaction, officer, loanCase, {
        action: 'case.forwarded',
        // PostgreSQL reads 'now' as the time of the transaction.
        values: {status, forwardedAt: 'now'},
      });
    },
  );
