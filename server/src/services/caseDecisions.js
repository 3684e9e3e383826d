import {TEXT_LIMITS} from '@doorstep/domain/loanFields.js';
import {errors} from '../errors.js';
import {lockCaseForStaff} from './caseAccess.js';
import {recordCaseChange, requireNextStatus} from './caseChanges.js';
import {createTextRule, parseFields} from './fields.js';

const REWORK_RULES = {notes: createTextRule(TEXT_LIMITS.notes)};

/** `version`, when given, keeps a decision from applying to evidence that the reviewer has not seen. */
const decideCase = (
  database,
  actor,
  {caseId, version, event, action, notes = null},
) =>
  database.transaction(async transaction => {
    const loanCase = await lockCaseForStaff(transaction, actor, caseId);
    const status = requireNextStatus(loanCase, event);
    if (version !== undefined && version !== loanCase.version) {
      throw errors.caseChanged();
    }
    return recordCaseChange(transaction, actor, loanCase, {
      action,
      details: notes === null ? {} : {notes},
      values: {status, reworkNotes: notes},
    });
  });

export const acceptCase = ({database}, actor, caseId, {version} = {}) =>
  decideCase(database, actor, {
    caseId,
    version,
    event: 'accept',
    action: 'case.accepted',
  });

export const returnCaseForRework = async ({database}, actor, caseId, input) =>
  decideCase(database, actor, {
    caseId,
    version: input.version,
    event: 'returnForRework',
    action: 'case.returned',
    notes: parseFields(REWORK_RULES, input).notes,
  });
