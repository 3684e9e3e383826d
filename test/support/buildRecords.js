import {UNATTEMPTED} from '@records/jobChanges';
import {createMediaRecord} from '@records/mediaRecords';

// The default ids agree, so default records form one case with one visit.

export const OFFICER = {
  id: 'officer-1',
  phone: '+919876543210',
  name: 'Test Officer',
  orgId: 'org-1',
  active: true,
};

/** The expected location is the fake device's default position. */
export const buildCase = fields => ({
  id: 'case-1',
  dealNumber: 'DL-2027-0142',
  officerId: OFFICER.id,
  status: 'assigned',
  reworkNotes: null,
  expectedLat: 12.9716,
  expectedLng: 77.5946,
  expectedAddress: '14 Weavers Lane, Bengaluru',
  borrowerName: 'Kaveri Textiles',
  borrowerPhone: '+919845012345',
  loanAmount: '1200000',
  ratePct: '12',
  tenureMonths: 48,
  emi: '31600.60',
  forwardedAt: null,
  updatedAt: '2027-01-08T04:00:00.000Z',
  version: 1,
  ...fields,
});

export const buildSession = fields => ({
  id: 'session-1',
  caseId: 'case-1',
  officerId: OFFICER.id,
  startedAt: new Date('2027-01-10T09:48').toISOString(),
  startLat: 12.97295,
  startLng: 77.5946,
  startAccuracyM: 12,
  endedAt: new Date('2027-01-10T10:12').toISOString(),
  endLat: 12.97295,
  endLng: 77.5946,
  endAccuracyM: 9,
  durationMs: 1_440_000,
  distanceStartM: 150,
  locationCheck: 'pass',
  audioMediaId: 'audio-1',
  audioChunkCount: 1,
  audioGaps: [],
  consentConfirmedAt: new Date('2027-01-10T09:48').toISOString(),
  notes: null,
  isLocationMocked: false,
  wasInterrupted: false,
  clockSkewMs: 0,
  ...fields,
});

/** Stored on the server by default. For an unsent file, set `localPath` and a null `remoteKey`. */
export const buildFile = fields => ({
  chunkIndex: 0,
  sizeBytes: 2_516_582,
  sha256: '0'.repeat(64),
  mime: 'image/jpeg',
  durationMs: null,
  localPath: null,
  remoteKey: 'remote-key',
  ...fields,
});

export const buildPhoto = fields =>
  createMediaRecord({
    id: 'photo-1',
    caseId: 'case-1',
    sessionId: 'session-1',
    officerId: OFFICER.id,
    kind: 'photo',
    section: 'business',
    source: 'camera',
    lat: 12.97295,
    lng: 77.5946,
    accuracyM: 12,
    isLocationMocked: false,
    locationFixedAt: new Date('2027-01-10T09:55').toISOString(),
    capturedAt: new Date('2027-01-10T09:55').toISOString(),
    files: [buildFile()],
    ...fields,
  });

export const buildAudio = fields =>
  buildPhoto({
    id: 'audio-1',
    kind: 'audio',
    section: 'none',
    source: 'recorder',
    files: [buildFile({mime: 'audio/mp4', durationMs: 1_440_000})],
    ...fields,
  });

export const buildDocument = fields =>
  buildPhoto({
    id: 'document-1',
    kind: 'document',
    section: 'none',
    source: 'file',
    title: 'Electricity bill',
    files: [buildFile({mime: 'application/pdf'})],
    ...fields,
  });

/** The upload of the default photo, unless `fields` say otherwise. */
export const buildJob = fields => ({
  id: 'job-1',
  sequence: 1,
  action: 'uploadFile',
  recordType: 'media',
  caseId: 'case-1',
  sessionId: 'session-1',
  mediaId: 'photo-1',
  chunkIndex: 0,
  receivedBytes: 0,
  ...UNATTEMPTED,
  ...fields,
});
