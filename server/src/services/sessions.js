import {isDeepStrictEqual} from 'node:util';
import {isCaseOpen} from '@doorstep/domain/caseStatus.js';
import {checkLocation} from '@doorstep/domain/location.js';
import {pickDefined} from '../collections.js';
import {runTransaction} from '../database/queries.js';
import {errors} from '../errors.js';
import {getAppConfig} from './appConfig.js';
import {lockCaseForOfficer} from './caseAccess.js';
import {recordCaseChange, requireNextStatus} from './caseChanges.js';

const START_FIELDS = [
  'id',
  'caseId',
  'startedAt',
  'startLat',
  'startLng',
  'startAccuracyM',
  'consentConfirmedAt',
];

/** The fields that the end of a visit sets, with their values while it runs. */
const END_DEFAULTS = {
  endedAt: null,
  endLat: null,
  endLng: null,
  endAccuracyM: null,
  durationMs: null,
  audioMediaId: null,
  audioChunkCount: 0,
  audioGaps: [],
  notes: null,
  wasInterrupted: false,
};

const END_FIELDS = Object.keys(END_DEFAULTS);

const parseEnd = input => ({
  ...END_DEFAULTS,
  ...pickDefined(input, END_FIELDS),
  endedAt: input.endedAt ? new Date(input.endedAt) : null,
});

/** Returns the largest of the earlier skew, the clock's error now, and its jump during the visit. */
const calculateClockSkewMs = (input, end, earlierSkewMs = 0) => {
  const offsetMs = Date.parse(input.deviceTime) - Date.now();
  const jumpMs =
    end.endedAt && end.durationMs !== null
      ? end.endedAt - Date.parse(input.startedAt) - end.durationMs
      : 0;
  return [offsetMs, jumpMs].reduce(
    (largest, skewMs) =>
      Math.abs(skewMs) > Math.abs(largest) ? Math.round(skewMs) : largest,
    earlierSkewMs,
  );
};

const createEndColumns = (input, end, stored) => ({
  ...end,
  audioGaps: JSON.stringify(end.audioGaps),
  isLocationMocked: Boolean(stored?.isLocationMocked || input.isLocationMocked),
  clockSkewMs: calculateClockSkewMs(input, end, stored?.clockSkewMs),
});

const insertSession = async (transaction, officer, loanCase, {input, end}) => {
  const {distanceM, locationCheck} = checkLocation(
    {lat: input.startLat, lng: input.startLng},
    loanCase,
    await getAppConfig({database: transaction}),
  );
  const [session] = await transaction('sessions').insert(
    {
      ...pickDefined(input, START_FIELDS),
      ...createEndColumns(input, end),
      officerId: officer.id,
      distanceStartM: distanceM,
      locationCheck,
    },
    '*',
  );
  const changedCase = await recordCaseChange(transaction, officer, loanCase, {
    action: end.endedAt ? 'session.recorded' : 'session.started',
    details: {sessionId: session.id},
    values: {status: requireNextStatus(loanCase, 'startVisit')},
  });
  return {session, case: changedCase};
};

const endSession = async (
  transaction,
  officer,
  loanCase,
  {input, end, stored},
) => {
  const [session] = await transaction('sessions')
    .where({id: stored.id})
    .update(createEndColumns(input, end, stored), '*');
  const changedCase = await recordCaseChange(transaction, officer, loanCase, {
    action: 'session.ended',
    details: {sessionId: session.id},
  });
  return {session, case: changedCase};
};

/** Saves the start or the end of a visit, and returns `{session, case}`. */
export const saveSession = ({database}, officer, input) =>
  runTransaction(database, async transaction => {
    const loanCase = await lockCaseForOfficer(
      transaction,
      officer,
      input.caseId,
    );
    const stored = await transaction('sessions').where({id: input.id}).first();
    const end = parseEnd(input);

    if (stored) {
      if (stored.caseId !== loanCase.id || stored.officerId !== officer.id) {
        throw errors.sessionConflict();
      }
      if (
        end.endedAt === null ||
        isDeepStrictEqual(end, pickDefined(stored, END_FIELDS))
      ) {
        return {session: stored, case: loanCase};
      }
      if (stored.endedAt !== null) {
        throw errors.sessionEnded();
      }
    }
    if (!isCaseOpen(loanCase.status)) {
      throw errors.caseClosed();
    }
    return stored
      ? endSession(transaction, officer, loanCase, {input, end, stored})
      : insertSession(transaction, officer, loanCase, {input, end});
  });
