import {createFileMediaStore} from '../../server/src/adapters/fileMediaStore.js';
import {connectDatabase} from '../../server/src/database/connect.js';
import {reportSetupError} from '../reportSetupError.js';
import {API_PORT, CERTIFICATE_DIRECTORY, MEDIA_DIRECTORY} from '../settings.js';
import {loadCertificates} from './certificates.js';
import {printSms, startServer} from './startServer.js';

const {key, cert} = await loadCertificates(CERTIFICATE_DIRECTORY);

await startServer({
  database: await connectDatabase().catch(reportSetupError),
  mediaStore: createFileMediaStore(MEDIA_DIRECTORY),
  tls: {key, cert},
  port: API_PORT,
  logLevel: 'warn',
  onSms: printSms,
}).catch(reportSetupError);
