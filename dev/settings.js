import {fileURLToPath} from 'node:url';

const getDataPath = name =>
  fileURLToPath(new URL(`.data/${name}`, import.meta.url));

export const CERTIFICATE_DIRECTORY = getDataPath('certificates');
export const MEDIA_DIRECTORY = getDataPath('media');

export const API_PORT = 8443;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 5173;
