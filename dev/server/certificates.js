import {existsSync} from 'node:fs';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import selfsigned from 'selfsigned';

// iOS rejects a server certificate that is valid for more than 825 days.
const VALIDITY_MS = 800 * 24 * 60 * 60 * 1000;
const ANDROID_EMULATOR_HOST = '10.0.2.2';
const DNS_NAME = 2;
const IP_ADDRESS = 7;

const FILE_NAMES = {ca: 'ca.pem', cert: 'server.pem', key: 'server-key.pem'};

const generateCertificate = (commonName, options) =>
  selfsigned.generate([{name: 'commonName', value: commonName}], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + VALIDITY_MS),
    ...options,
  });

/** Returns `{ca, cert, key}` in PEM. The CA's key is discarded, so trusting the CA trusts one certificate. */
export const generateCertificates = async () => {
  const authority = await generateCertificate('Doorstep development CA', {
    extensions: [
      {name: 'basicConstraints', cA: true, critical: true},
      {name: 'keyUsage', keyCertSign: true, critical: true},
    ],
  });
  const server = await generateCertificate('localhost', {
    ca: {key: authority.private, cert: authority.cert},
    extensions: [
      {name: 'basicConstraints', cA: false},
      {name: 'keyUsage', digitalSignature: true, critical: true},
      {name: 'extKeyUsage', serverAuth: true},
      {
        name: 'subjectAltName',
        altNames: [
          {type: DNS_NAME, value: 'localhost'},
          {type: IP_ADDRESS, ip: '127.0.0.1'},
          {type: IP_ADDRESS, ip: ANDROID_EMULATOR_HOST},
        ],
      },
    ],
  });
  return {ca: authority.cert, cert: server.cert, key: server.private};
};

/** Returns the certificates in `directory`, and generates them on the first call. */
export const loadCertificates = async directory => {
  const files = Object.entries(FILE_NAMES).map(([name, fileName]) => [
    name,
    path.join(directory, fileName),
  ]);

  if (!files.every(([, filePath]) => existsSync(filePath))) {
    const certificates = await generateCertificates();
    await mkdir(directory, {recursive: true});
    for (const [name, filePath] of files) {
      await writeFile(filePath, certificates[name], {mode: 0o600});
    }
  }

  return Object.fromEntries(
    await Promise.all(
      files.map(async ([name, filePath]) => [
        name,
        await readFile(filePath, 'utf8'),
      ]),
    ),
  );
};
