import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {build, createServer, preview} from 'vite';
import {createViteConfig} from './createViteConfig.js';

const HOST = '127.0.0.1';

/** The proxy trusts the development CA, so the browser never sees its certificate. */
const createProxy = ({apiUrl, ca}) => {
  const options = {target: apiUrl, agent: new https.Agent({ca})};
  return {
    '/api/': {...options, rewrite: path => path.slice('/api'.length)},
    '/office': options,
  };
};

const getUrl = httpServer => `http://localhost:${httpServer.address().port}`;

/** Serves the preview from source, and reloads it on each change. */
export const startPreview = async ({apiUrl, ca, port = 0}) => {
  // Vite's own listener exits the process on SIGTERM, before the caller can clean up.
  const httpServer = http.createServer();
  const vite = await createServer({
    ...createViteConfig('development'),
    server: {
      middlewareMode: true,
      hmr: {server: httpServer},
      proxy: createProxy({apiUrl, ca}),
    },
  });
  httpServer.on('request', vite.middlewares);
  await once(httpServer.listen(port, HOST), 'listening');

  const close = async () => {
    await vite.close();
    httpServer.close().closeAllConnections();
  };
  return {url: getUrl(httpServer), close};
};

export const buildPreview = outputDirectory => {
  const config = createViteConfig('production');
  return build({...config, build: {...config.build, outDir: outputDirectory}});
};

/** Serves the output of `buildPreview` on a free port. */
export const serveBuiltPreview = async ({apiUrl, ca, outputDirectory}) => {
  const vite = await preview({
    configFile: false,
    logLevel: 'silent',
    build: {outDir: outputDirectory},
    preview: {host: HOST, port: 0, proxy: createProxy({apiUrl, ca})},
  });
  return {url: getUrl(vite.httpServer), close: () => vite.close()};
};
