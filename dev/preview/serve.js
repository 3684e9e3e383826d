import {loadCertificates} from '../server/certificates.js';
import {API_PORT, CERTIFICATE_DIRECTORY, PREVIEW_PORT} from '../settings.js';
import {startPreview} from './startPreview.js';

const {ca} = await loadCertificates(CERTIFICATE_DIRECTORY);
await startPreview({
  apiUrl: `https://127.0.0.1:${API_PORT}`,
  ca,
  port: PREVIEW_PORT,
});
