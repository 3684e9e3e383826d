import {errors} from '../errors.js';
import {assertAdministrator} from './actors.js';
import {listFieldChanges} from './audit.js';
import {lockCaseForStaff} from './caseAccess.js';
import {recordCaseChange} from './caseChanges.js';
import {EXPECTED_LOCATION_RULES, parsePresentFields} from './fields.js';

/** A case leaves `assigned` with its first session, whose location check must stay true. */
export const canCorrectLocation = ({status}) => status === 'assigned';

/** Sets any of the case's `expectedAddress`, `expectedLat` and `expectedLng`. */
export const correctLocation = async ({database}, actor, caseId, input) => {
  assertAdministrator(actor);
  return database.transaction(async transaction => {
    const loanCase = await lockCaseForStaff(transaction, actor, caseId);
    const values = parsePresentFields(EXPECTED_LOCATION_RULES, input);
    const changes = listFieldChanges(loanCase, values);
    if (changes.length === 0) {
      return loanCase;
    }
    if (!canCorrectLocation(loanCase)) {
      throw errors.locationLocked();
    }
    return recordCaseChange(transaction, actor, loanCase, {
      action: 'case.location_corrected',
      details: {changes},
      values,
    });
  });
};
