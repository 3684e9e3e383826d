import {expect} from 'vitest';

/** Resolves once `waiterCount` of the server's connections are waiting for a lock. */
export const waitForLockWaiters = ({database, schemaName}, waiterCount) =>
  expect
    .poll(
      () =>
        database('pgStatActivity').where({
          applicationName: schemaName,
          waitEventType: 'Lock',
        }),
      {interval: 5, timeout: 10_000},
    )
    .toHaveLength(waiterCount);

/** Queues the supertest `requests` on the case's lock in their order, then releases them together. */
export const raceOnCase = async (server, loanCase, requests) => {
  const transaction = await server.database.transaction();
  await transaction('cases').where({id: loanCase.id}).forUpdate();
  const responses = [];
  for (const request of requests) {
    responses.push(request.then());
    await waitForLockWaiters(server, responses.length);
  }
  await transaction.commit();
  return Promise.all(responses);
};
