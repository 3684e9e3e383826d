import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import selfsigned from 'selfsigned';
import {afterAll, beforeAll} from 'vitest';
import {OTP_SECRET} from './testServer.js';

const IP_ADDRESS_NAME_TYPE = 7;

/** Fills the returned object with a certificate for 127.0.0.1, and an `environment` that uses it. */
export const useDeploymentFiles = () => {
  const deployment = {};
  beforeAll(async () => {
    const directory = await mkdtemp(
      path.join(tmpdir(), 'doorstep-deployment-'),
    );
    const pems = await selfsigned.generate(
      [{name: 'commonName', value: 'localhost'}],
      {
        algorithm: 'sha256',
        extensions: [
          {
            name: 'subjectAltName',
            altNames: [{type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1'}],
          },
        ],
      },
    );
    deployment.certificate = pems.cert;
    deployment.environment = {
      MEDIA_DIRECTORY: directory,
      OTP_SECRET,
      TLS_KEY_FILE: path.join(directory, 'key.pem'),
      TLS_CERT_FILE: path.join(directory, 'cert.pem'),
      SMS_GATEWAY_TYPE: 'kannel',
      SMS_GATEWAY_USERNAME: 'doorstep',
      SMS_GATEWAY_PASSWORD: 'gateway-password',
    };
    await writeFile(deployment.environment.TLS_KEY_FILE, pems.private);
    await writeFile(deployment.environment.TLS_CERT_FILE, pems.cert);
  });
  afterAll(() => rm(deployment.environment.MEDIA_DIRECTORY, {recursive: true}));
  return deployment;
};
