export const createAuditRow = (
  actor,
  {action, caseId = null, details = {}},
) => ({
  orgId: actor.orgId,
  caseId,
  actorType: actor.type,
  actorId: actor.id,
  actorName: actor.name,
  action,
  details,
});

export const writeAuditEntry = (transaction, actor, entry) =>
  transaction('auditLog').insert(createAuditRow(actor, entry));

/** Returns `{field, oldValue, newValue}` for each of `newValues` that differs from `record`. */
export const listFieldChanges = (record, newValues) =>
  Object.entries(newValues)
    .filter(([field, newValue]) => record[field] !== newValue)
    .map(([field, newValue]) => ({field, oldValue: record[field], newValue}));
