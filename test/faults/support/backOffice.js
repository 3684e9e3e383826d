import axios from 'axios';
import {PROXY_HEADERS, server} from './server';

let sequenceNumber = 0;

const sendRequest = config =>
  axios.request({
    baseURL: `${server.getUrl()}/back-office`,
    headers: {...PROXY_HEADERS, Authorization: `Bearer ${server.apiKey}`},
    proxy: false,
    ...config,
  });

const post = async (url, data = {}) =>
  (await sendRequest({method: 'post', url, data})).data;

export const createOfficer = (fields = {}) => {
  sequenceNumber += 1;
  return post('/officers', {
    name: `Officer ${sequenceNumber}`,
    phone: `+91${9_000_000_000 + sequenceNumber}`,
    ...fields,
  });
};

/** The expected location is the fake device's default position. */
export const buildCaseInput = (officer, fields = {}) => {
  sequenceNumber += 1;
  return {
    officerId: officer.id,
    dealNumber: `DL-${sequenceNumber}`,
    borrowerName: 'Riverside Mills',
    borrowerPhone: '+919876543210',
    expectedAddress: '14 MG Road, Bengaluru',
    expectedLat: 12.9716,
    expectedLng: 77.5946,
    loanAmount: '100000',
    ratePct: '12',
    tenureMonths: 12,
    ...fields,
  };
};

export const createCase = (officer, fields) =>
  post('/cases', buildCaseInput(officer, fields));

export const assignCase = (caseId, officer) =>
  post(`/cases/${caseId}/assign`, {officerId: officer.id});

export const acceptCase = caseId => post(`/cases/${caseId}/accept`);

export const returnCase = (caseId, notes) =>
  post(`/cases/${caseId}/rework`, {notes});

/** Resolves what a reviewer sees: `{case, sessions, media, flags, history}`. */
export const fetchReport = async caseId =>
  (await sendRequest({url: `/cases/${caseId}/report`})).data;

export const fetchStatus = async caseId =>
  (await fetchReport(caseId)).case.status;

/** Resolves `{status, data}` for every status. */
export const fetchContent = mediaId =>
  sendRequest({
    url: `/media/${mediaId}/content`,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
