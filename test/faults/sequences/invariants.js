import {selectCase} from '@redux/selectors/cases';
import {selectCaseMedia, selectCaseSessions} from '@redux/selectors/evidence';
import {listPartialSizes, listStoredHashes} from '../support/server';

const SINGLE_ACTIONS = ['media.registered', 'media.uploaded', 'media.deleted'];

const listIds = records => records.map(({id}) => id).sort();

export const expectSavedFilesStoredOnce = ({ledger}, report) => {
  const files = ledger.listFiles(report.case.id);
  const mediaIds = [...new Set(files.map(file => file.mediaId))];
  const keptMedia = report.media.filter(media => !media.deleted);

  expect(listIds(keptMedia)).toEqual(
    expect.arrayContaining(mediaIds.filter(id => !ledger.deletions.has(id))),
  );
  for (const {id} of keptMedia) {
    if (ledger.deletions.get(id) !== 'confirmed') {
      const hashes = files
        .filter(file => file.mediaId === id)
        .map(file => file.sha256);
      expect(hashes).not.toEqual([]);
      expect(listStoredHashes(id).sort()).toEqual(hashes.sort());
    }
  }
};

export const expectDeletedFilesGone = ({ledger, hasLateRequest}, report) => {
  for (const {id, deleted} of report.media) {
    if (deleted || ledger.deletions.get(id) === 'confirmed') {
      expect([...listStoredHashes(id), ...listPartialSizes(id)]).toEqual([]);
      // A registration that arrives after the deletion and a sign-out leaves a record with no file.
      expect(deleted || hasLateRequest).toBe(true);
    }
  }
};

export const expectSessionsEnded = ({ledger}, report) => {
  const endedSessions = report.sessions.filter(({endedAt}) => endedAt);
  expect(listIds(endedSessions)).toEqual(
    ledger.listSessionIds(report.case.id).sort(),
  );
};

export const expectEachChangeAppliedOnce = (context, report) => {
  const entries = report.history
    .filter(({action}) => SINGLE_ACTIONS.includes(action))
    .map(({action, details}) =>
      [action, details.mediaId, details.chunkIndex].join(),
    );
  expect(entries).toEqual([...new Set(entries)]);

  const forwardIds = context.phone.link
    .listRequests('POST /cases/:id/forward')
    .filter(request => request.id === report.case.id)
    .map(request => request.json.operationId);
  const forwards = report.history.filter(
    ({action}) => action === 'case.forwarded',
  );
  expect(forwards.length).toBeLessThanOrEqual(new Set(forwardIds).size);
};

export const expectLastEditStored = (context, report) => {
  const tenureMonths = context.editedTenures.get(report.case.id);
  // Two officers' edits of one case arrive in either order.
  if (tenureMonths && !context.reassignedCaseIds.has(report.case.id)) {
    expect(report.case.tenureMonths).toBe(tenureMonths);
  }
};

export const expectPhoneToAgree = (phone, officer, report) => {
  const {id, officerId, status} = report.case;
  if (officerId !== officer.id) {
    expect(phone.select(selectCase, id)).toBeUndefined();
    return;
  }
  const visibleMedia = report.media.filter(
    media => !media.deleted && status !== 'accepted',
  );
  expect(phone.select(selectCase, id)).toMatchObject(report.case);
  expect(listIds(phone.select(selectCaseMedia, id))).toEqual(
    listIds(visibleMedia),
  );
  expect(listIds(phone.select(selectCaseSessions, id))).toEqual(
    listIds(report.sessions),
  );
};
