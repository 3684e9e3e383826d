import {randomUUID} from 'node:crypto';
import {calculateCaseEmi} from '@doorstep/domain/emi.js';
import {runTransaction, toUuidOrNull} from '../database/queries.js';
import {errors} from '../errors.js';
import {assertAdministrator} from './actors.js';
import {createAuditRow} from './audit.js';
import {getReadableCase, lockCaseForStaff} from './caseAccess.js';
import {advanceSyncSequences, recordCaseChange} from './caseChanges.js';
import {CASE_RULES, parseFields} from './fields.js';
import {selectUsers} from './users.js';

const INSERT_BATCH_SIZE = 1000;

const OFFICER_ID_RULE = {
  parse: value => toUuidOrNull(String(value).toLowerCase()),
  message: 'Choose an active officer.',
};

/** Returns a Map from each of `officerIds` to its officer, who must be active in the organization. */
const getActiveOfficers = async (transaction, actor, officerIds) => {
  const uniqueIds = [...new Set(officerIds)];
  const officers = await selectUsers(transaction, actor, 'officer')
    .where({active: true})
    .whereIn('id', uniqueIds);
  if (officers.length < uniqueIds.length) {
    throw errors.invalidFields({officerId: OFFICER_ID_RULE.message});
  }
  return new Map(officers.map(officer => [officer.id, officer]));
};

/** Creates and assigns all of `inputs` or none, and returns the new ids in the same order. */
export const createCases = async ({database}, actor, inputs) => {
  assertAdministrator(actor);
  const cases = inputs.map(input => {
    const values = parseFields(
      {...CASE_RULES, officerId: OFFICER_ID_RULE},
      input,
    );
    return {
      ...values,
      id: randomUUID(),
      orgId: actor.orgId,
      emi: calculateCaseEmi(values),
    };
  });

  await runTransaction(database, async transaction => {
    const officers = await getActiveOfficers(
      transaction,
      actor,
      cases.map(({officerId}) => officerId),
    );
    const auditRows = cases.map(({id, officerId}) =>
      createAuditRow(actor, {
        action: 'case.created',
        caseId: id,
        details: {officerId, officerName: officers.get(officerId).name},
      }),
    );
    await transaction.batchInsert('cases', cases, INSERT_BATCH_SIZE);
    await transaction.batchInsert('auditLog', auditRows, INSERT_BATCH_SIZE);
    await advanceSyncSequences(transaction, cases);
  });
  return cases.map(({id}) => id);
};

export const createCase = async (context, actor, input) => {
  const [caseId] = await createCases(context, actor, [input]);
  return getReadableCase(context.database, actor, caseId);
};

/** Moves a case to another officer. Its status and evidence stay. */
export const assignCase = async ({database}, actor, caseId, input) => {
  assertAdministrator(actor);
  return database.transaction(async transaction => {
    const loanCase = await lockCaseForStaff(transaction, actor, caseId);
    const {officerId} = parseFields({officerId: OFFICER_ID_RULE}, input);
    if (officerId === loanCase.officerId) {
      return loanCase;
    }
    if (loanCase.status === 'accepted') {
      throw errors.invalidStatus(loanCase.status);
    }
    const officers = await getActiveOfficers(transaction, actor, [officerId]);
    await advanceSyncSequences(transaction, [
      loanCase,
      {...loanCase, officerId},
    ]);
    return recordCaseChange(transaction, actor, loanCase, {
      action: 'case.reassigned',
      details: {
        previousOfficerId: loanCase.officerId,
        officerId,
        officerName: officers.get(officerId).name,
      },
      values: {officerId},
    });
  });
};
