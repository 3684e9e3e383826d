import {createTransferAdapter} from './transferAdapter';

/** @typedef {import('./schema').components['schemas']} Schemas */

const CASE_RESPONSE = {expectedField: 'version'};

/** The endpoints that act for the signed-in officer. */
export const createOfficerApi = (client, {clock, transfer}) => {
  const downloadFile = (url, {path, mime}) =>
    client.get(url, {
      expectedMime: mime,
      adapter: createTransferAdapter({
        clock,
        startTransfer: request => transfer.download({...request, path}),
      }),
    });

  return {
    /** @returns {Promise<Schemas['SyncPage']>} */
    fetchCases: since =>
      client.get('/cases', {params: {since}, expectedField: 'nextSince'}),

    /** @returns {Promise<Schemas['Case']>} */
    editCase: (caseId, fields) =>
      client.put(`/cases/${caseId}`, fields, CASE_RESPONSE),

    /** @returns {Promise<Schemas['Case']>} */
    completeCase: (caseId, operationId) =>
      client.post(`/cases/${caseId}/complete`, {operationId}, CASE_RESPONSE),

    /** @returns {Promise<Schemas['Case']>} */
    forwardCase: (caseId, operationId, mediaIds) =>
      client.post(
        `/cases/${caseId}/forward`,
        {operationId, mediaIds},
        CASE_RESPONSE,
      ),

    /** @returns {Promise<Schemas['SavedSession']>} */
    saveSession: session =>
      client.post('/sessions', session, {expectedField: 'session'}),

    /** @returns {Promise<{media: Schemas['Media'][]}>} */
    fetchCaseMedia: caseId =>
      client.get(`/cases/${caseId}/media`, {expectedField: 'media'}),

    /** @returns {Promise<Schemas['MediaRegistration']>} */
    registerFile: (metadata, signal) =>
      client.post('/media', metadata, {signal, expectedField: 'receivedBytes'}),

    /** @returns {Promise<Schemas['UploadProgress']>} */
    uploadFile: ({uploadUrl, path, offset, sizeBytes, signal, onProgress}) =>
      client.put(uploadUrl, undefined, {
        signal,
        headers: {
          'Content-Range': `bytes ${offset}-${sizeBytes - 1}/${sizeBytes}`,
          'Content-Type': 'application/octet-stream',
        },
        adapter: createTransferAdapter({
          clock,
          onProgress,
          startTransfer: request => transfer.upload({...request, path, offset}),
        }),
      }),

    downloadContent: (mediaId, chunkIndex, destination) =>
      downloadFile(
        `/media/${mediaId}/content?chunkIndex=${chunkIndex}`,
        destination,
      ),

    downloadThumbnail: (mediaId, path) =>
      downloadFile(`/media/${mediaId}/thumbnail`, {path, mime: 'image/jpeg'}),

    deleteMedia: mediaId => client.delete(`/media/${mediaId}`),
  };
};
