/**
 * `records` holds one officer's data, by type:
 *   cases[id]                the server's latest snapshot, without unsent changes
 *   sessions[caseId][id]
 *   media[caseId][id]
 *   jobs[id]                 unsent changes
 *   meta[id]                 'sync', 'visit' and 'visitNotice'
 */
export const createEmptyRecords = () => ({
  cases: {},
  sessions: {},
  media: {},
  jobs: {},
  meta: {},
});

const TYPES_GROUPED_BY_CASE = ['sessions', 'media'];

export const putRecord = (type, record) => ({type, record, isRemoval: false});

export const removeRecord = (type, record) => ({type, record, isRemoval: true});

/** Mutates `records`, which is an Immer draft or an object under construction. */
export const applyChange = (records, {type, record, isRemoval}) => {
  const table = TYPES_GROUPED_BY_CASE.includes(type)
    ? (records[type][record.caseId] ??= {})
    : records[type];
  if (isRemoval) {
    delete table[record.id];
  } else {
    table[record.id] = record;
  }
};
