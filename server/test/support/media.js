import {createHash, randomBytes, randomUUID} from 'node:crypto';
import sharp from 'sharp';

export const EXPECTED_POINT = {lat: 12.9716, lng: 77.5946};

const FILE_SIGNATURES = {
  'image/jpeg': '\xff\xd8\xff\xe0',
  'audio/mp4': '\0\0\0\x18ftypM4A ',
  'application/pdf': '%PDF-1.7\n',
};

export const calculateSha256 = bytes =>
  createHash('sha256').update(bytes).digest('hex');

/** Returns unique bytes that start with the signature of `mime`. */
export const createFileBytes = (mime, sizeBytes = 4000) => {
  const bytes = randomBytes(sizeBytes);
  bytes.write(FILE_SIGNATURES[mime], 'latin1');
  return bytes;
};

/** Returns a unique JPEG that can be decoded. */
export const createJpeg = (width = 16, height = 12) =>
  sharp(randomBytes(12), {raw: {width: 2, height: 2, channels: 3}})
    .resize(width, height)
    .jpeg()
    .toBuffer();

/** Returns `{bytes, metadata}`, where `metadata` is the body of POST /media. */
const buildFile = (
  loanCase,
  {mime, bytes = createFileBytes(mime), ...fields},
) => ({
  bytes,
  metadata: {
    id: randomUUID(),
    caseId: loanCase.id,
    section: 'none',
    collateral: false,
    ...EXPECTED_POINT,
    accuracyM: 8,
    capturedAt: new Date().toISOString(),
    mime,
    sizeBytes: bytes.length,
    sha256: calculateSha256(bytes),
    ...fields,
  },
});

export const buildPhoto = (loanCase, fields) =>
  buildFile(loanCase, {
    kind: 'photo',
    mime: 'image/jpeg',
    section: 'business',
    source: 'camera',
    ...fields,
  });

export const buildAudio = (loanCase, fields) =>
  buildFile(loanCase, {
    kind: 'audio',
    mime: 'audio/mp4',
    source: 'recorder',
    durationMs: 600_000,
    ...fields,
  });

export const buildDocument = (loanCase, fields) =>
  buildFile(loanCase, {
    kind: 'document',
    mime: 'application/pdf',
    source: 'file',
    title: 'Sale deed',
    ...fields,
  });

export const getUploadUrl = ({metadata}) =>
  `/media/${metadata.id}/files/${metadata.chunkIndex ?? 0}`;

export const registerFile = async (officer, file) =>
  (await officer.post('/media', file.metadata).expect(200)).body;

export const putBytes = (officer, file, bytes = file.bytes) =>
  officer.put(getUploadUrl(file)).type('application/octet-stream').send(bytes);

/** Sends the bytes of `file` from `start` up to, but not including, `end`. */
export const putRange = (officer, file, start, end = file.bytes.length) =>
  putBytes(officer, file, file.bytes.subarray(start, end)).set(
    'Content-Range',
    `bytes ${start}-${end - 1}/${file.bytes.length}`,
  );

/** Registers and uploads `file`, and returns it with its `id` and `remoteKey`. */
export const storeFile = async (officer, file) => {
  const {id} = await registerFile(officer, file);
  const {body} = await putBytes(officer, file).expect(200);
  return {...file, id, remoteKey: body.remoteKey};
};

export const downloadBytes = async (client, path) =>
  (await client.get(path).responseType('blob').expect(200)).body;
