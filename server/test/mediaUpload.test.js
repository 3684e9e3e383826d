import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {useLender} from './support/accounts.js';
import {createStartedCase, fetchReport} from './support/cases.js';
import {
  buildDocument,
  calculateSha256,
  createFileBytes,
  getUploadUrl,
  putBytes,
  putRange,
  registerFile,
} from './support/media.js';
import {openUpload} from './support/openUpload.js';
import {listFilesOnDisk, useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
const {officer} = lender;
let loanCase;
let file;

beforeEach(async () => {
  loanCase = await createStartedCase(lender);
  file = buildDocument(loanCase);
  await registerFile(officer, file);
});

const listFiles = () => listFilesOnDisk(server, file.metadata.id);
const getReceivedBytes = async () =>
  (await registerFile(officer, file)).receivedBytes;

const hashStoredFile = async () => {
  const {remoteKey} = await registerFile(officer, file);
  return calculateSha256(
    await readFile(path.join(server.mediaDirectory, remoteKey)),
  );
};

const putChunked = bytes => {
  const request = officer
    .put(getUploadUrl(file))
    .type('application/octet-stream');
  request.write(bytes);
  return request;
};

describe('a whole file', () => {
  test('is stored byte for byte', async () => {
    await putBytes(officer, file);

    expect(await hashStoredFile()).toBe(file.metadata.sha256);
  });

  test('can be 20 MB', async () => {
    file = buildDocument(loanCase, {
      bytes: createFileBytes('application/pdf', 20_971_520),
    });
    await registerFile(officer, file);

    await putBytes(officer, file);

    expect(await hashStoredFile()).toBe(file.metadata.sha256);
  });

  test('can be sent without a Content-Length', async () => {
    await putChunked(file.bytes);

    expect(await hashStoredFile()).toBe(file.metadata.sha256);
  });

  test('is recorded once when four copies arrive together', async () => {
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => putBytes(officer, file)),
    );

    const {history} = await fetchReport(lender, loanCase);
    expect(responses.map(({body}) => body.receivedBytes)).toEqual([
      4000, 4000, 4000, 4000,
    ]);
    expect(
      history.filter(({action}) => action === 'media.uploaded'),
    ).toHaveLength(1);
  });
});

describe('verification', () => {
  test.each([
    [
      'altered',
      () => putBytes(officer, file, createFileBytes('application/pdf')),
    ],
    ['truncated', () => putBytes(officer, file, file.bytes.subarray(0, 3000))],
    ['empty', () => putBytes(officer, file, Buffer.alloc(0))],
    [
      'extended',
      () =>
        putBytes(officer, file, Buffer.concat([file.bytes, Buffer.from('x')])),
    ],
    [
      'truncated, without a Content-Length',
      () => putChunked(file.bytes.subarray(0, 3000)),
    ],
    [
      'extended, without a Content-Length',
      () => putChunked(Buffer.concat([file.bytes, Buffer.alloc(500_000)])),
    ],
  ])('refuses and discards a file that is %s', async (_description, send) => {
    const response = await send();

    expect([response.status, response.body.code]).toEqual([
      422,
      'hash_mismatch',
    ]);
    expect(await listFiles()).toEqual([]);
  });

  test('refuses HTML that is registered as a PDF', async () => {
    file = buildDocument(loanCase, {
      bytes: Buffer.from('<html><body>Not a PDF</body></html>'),
    });
    await registerFile(officer, file);

    const response = await putBytes(officer, file);

    expect([response.status, response.body.code]).toEqual([
      415,
      'file_type_mismatch',
    ]);
  });

  test('refuses an oversized Content-Length before the body arrives', async () => {
    const response = await putBytes(officer, file).set(
      'Content-Length',
      5_000_000_000,
    );

    expect([response.status, response.body.code]).toEqual([
      413,
      'file_too_large',
    ]);
  });

  test('restarts from byte 0 after the earlier bytes prove corrupt', async () => {
    await putRange(
      officer,
      {...file, bytes: createFileBytes('application/pdf')},
      0,
      1000,
    );

    await putRange(officer, file, 1000).expect(422);

    expect(await getReceivedBytes()).toBe(0);
  });
});

describe('resuming', () => {
  test('finishes from the bytes that arrived before an abort', async () => {
    const upload = await openUpload(server.url, officer, file, 1500);
    upload.abort();

    await putRange(officer, file, 1500);

    expect(await hashStoredFile()).toBe(file.metadata.sha256);
  });

  test('acknowledges part of a file without a remoteKey', async () => {
    expect((await putRange(officer, file, 0, 1000)).body).toEqual({
      remoteKey: null,
      receivedBytes: 1000,
    });
  });

  test('accepts a start below receivedBytes', async () => {
    await putRange(officer, file, 0, 3000);

    await putRange(officer, file, 1000);

    expect(await hashStoredFile()).toBe(file.metadata.sha256);
  });

  test('reports receivedBytes for a start above it', async () => {
    await putRange(officer, file, 0, 1000);

    const response = await putRange(officer, file, 1001);

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'offset_mismatch',
      receivedBytes: 1000,
    });
  });

  test('keeps its progress when a resend from byte 0 is aborted sooner', async () => {
    await putRange(officer, file, 0, 3000);
    await putRange(officer, file, 0, 500);
    await putRange(officer, file, 0, 600);

    expect(await getReceivedBytes()).toBe(3000);
  });

  test('holds at most two partial files, however often it is aborted', async () => {
    for (let start = 0; start < 3000; start += 500) {
      await putRange(officer, file, start, start + 500);
    }

    expect(await listFiles()).toHaveLength(2);
  });

  test('leaves only the stored file', async () => {
    await putRange(officer, file, 0, 1000);

    const {body} = await putRange(officer, file, 1000);

    expect(await listFiles()).toEqual([body.remoteKey]);
  });

  test('leaves a byte to send when the whole file arrived but was not committed', async () => {
    const {id} = file.metadata;
    await server.mediaStore.writePartial(`${id.slice(0, 2)}/${id}-0.pdf`, [
      file.bytes,
    ]);

    expect(await getReceivedBytes()).toBe(3999);
  });

  test.each(['bytes 10-5/4000', 'bytes 0-4000/4000', 'bytes */4000'])(
    'refuses Content-Range "%s"',
    async header => {
      expect(
        (await putBytes(officer, file).set('Content-Range', header)).status,
      ).toBe(400);
    },
  );

  test('never serves a partial file', async () => {
    await putRange(officer, file, 0, 3999);

    expect(
      (await officer.get(`/media/${file.metadata.id}/content`)).status,
    ).toBe(404);
  });
});

describe('a stored file', () => {
  test('is not changed by a later PUT of other bytes', async () => {
    await putBytes(officer, file);

    await putBytes(officer, file, createFileBytes('application/pdf'));

    expect(await hashStoredFile()).toBe(file.metadata.sha256);
  });

  test('is not changed when a half-open PUT continues with other bytes', async () => {
    const staleUpload = await openUpload(server.url, officer, file, 1500);
    await putRange(officer, file, 1500).expect(200);

    await staleUpload.finish(Buffer.alloc(2500));

    expect(await hashStoredFile()).toBe(file.metadata.sha256);
  });

  test('is acknowledged to a half-open PUT that finishes second', async () => {
    const staleUpload = await openUpload(server.url, officer, file, 1500);
    const {body} = await putBytes(officer, file);

    expect(await staleUpload.finish()).toEqual({status: 200, body});
  });
});

describe('a failed write', () => {
  beforeEach(() => {
    vi.spyOn(server.mediaStore, 'writePartial').mockImplementationOnce(
      async (_key, chunks) => {
        await chunks.next();
        await chunks.return();
        throw Object.assign(new Error('no space left on device'), {
          code: 'ENOSPC',
        });
      },
    );
  });

  test('is a 500 that reaches a client which is still sending', async () => {
    file = buildDocument(loanCase, {
      bytes: createFileBytes('application/pdf', 8_000_000),
    });
    await registerFile(officer, file);

    expect((await putBytes(officer, file)).status).toBe(500);
  });

  test('is not acknowledged later', async () => {
    await putBytes(officer, file);

    expect((await registerFile(officer, file)).remoteKey).toBeNull();
  });
});
