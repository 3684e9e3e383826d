import {listObsoleteRecords} from '@records/cleanup';
import {mergeSyncPage} from '@records/merge';
import {getTimestamp} from '@utils/clock';

const syncPage = async ({api, recordStore}, clock) => {
  const page = await api.fetchCases(recordStore.getRecords().meta.sync?.since);
  await recordStore.update(records =>
    mergeSyncPage(records, page, getTimestamp(clock)),
  );
  const caseIds = [...page.cases.map(({id}) => id), ...page.removedCaseIds];
  await recordStore.update(records =>
    caseIds.flatMap(caseId => listObsoleteRecords(records, caseId)),
  );
  return page;
};

/** Merges every change since the last sync into the records. */
export const syncCases =
  () =>
  (dispatch, getState, {account, services}) =>
    account.runSyncSerially(async () => {
      let page;
      do {
        page = await syncPage(account, services.clock);
      } while (page.hasMore);
    });
