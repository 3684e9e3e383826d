export const PHOTO_SECTIONS = ['business', 'residence', 'mortgage', 'other'];

/** The fields of a media record that `POST /media` takes with each of its files. */
export const MEDIA_FIELDS = [
  'id',
  'caseId',
  'sessionId',
  'kind',
  'section',
  'collateral',
  'source',
  'lat',
  'lng',
  'accuracyM',
  'isLocationMocked',
  'locationFixedAt',
  'capturedAt',
  'title',
];

/** Applies to each photo, document and audio chunk. */
export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'audio/mp4': 'm4a',
  'audio/wav': 'wav',
  'image/gif': 'gif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

export const MIME_TYPES_BY_KIND = {
  audio: ['audio/mp4', 'audio/wav'],
  photo: ['image/jpeg'],
  document: [
    'application/pdf',
    'image/gif',
    'image/jpeg',
    'image/png',
    'image/webp',
  ],
};

const FILE_SIGNATURES = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['audio/wav', /^RIFF[^]{4}WAVE/],
  ['image/heic', /^[^]{4}ftyp(hei[cmsx]|hev[cx]|mif1|msf1)/],
  ['audio/mp4', /^[^]{4}ftyp(M4A |mp4[12]|iso[m2-6])/],
  // PDF readers accept the header anywhere in the first 1024 bytes.
  ['application/pdf', /%PDF-/],
];

/** The number of leading bytes that `detectMimeType` needs. */
export const FILE_HEADER_BYTES = 1024;

/** Returns the MIME type that a file's leading bytes identify, or null. */
export const detectMimeType = headerBytes => {
  const header = String.fromCharCode(...headerBytes);
  const signature = FILE_SIGNATURES.find(([, pattern]) => pattern.test(header));
  return signature?.[0] ?? null;
};
