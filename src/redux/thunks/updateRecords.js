/** A thunk that stores `listChanges(records)` for the signed-in officer. */
export const updateRecords =
  listChanges =>
  (dispatch, getState, {account}) =>
    account.recordStore.update(listChanges);
