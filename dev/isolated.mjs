import {once} from 'node:events';
import {startPreview} from './preview/startPreview.js';
import {printAddresses} from './printAddresses.js';
import {reportSetupError} from './reportSetupError.js';
import {printSms} from './server/startServer.js';
import {startIsolatedServer} from './server/startIsolatedServer.js';

const server = await startIsolatedServer({
  onSms: printSms,
  logLevel: 'error',
}).catch(reportSetupError);
const preview = await startPreview({apiUrl: server.url, ca: server.ca});
printAddresses({previewUrl: preview.url, apiUrl: server.url});

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await preview.close();
await server.close();
