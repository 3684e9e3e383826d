import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import express, {Router} from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));
const FONT_NAMES = ['nunito', 'poppins'];

const require = createRequire(import.meta.url);

const serveDirectory = (directory, cacheControl) =>
  express.static(directory, {
    index: false,
    redirect: false,
    setHeaders: response => response.set('Cache-Control', cacheControl),
  });

export const createAssetRouter = () => {
  const router = Router();
  for (const name of FONT_NAMES) {
    const directory = path.dirname(require.resolve(`@fontsource/${name}`));
    router.use(`/fonts/${name}`, serveDirectory(directory, 'max-age=604800'));
  }
  // These URLs carry no version, so browsers revalidate them on each use.
  router.use(serveDirectory(PUBLIC_DIRECTORY, 'no-cache'));
  return router;
};
