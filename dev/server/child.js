import {createFileMediaStore} from '../../server/src/adapters/fileMediaStore.js';
import {connectDatabase} from '../../server/src/database/connect.js';
import {startServer} from './startServer.js';

const {databaseUrl, mediaDirectory, ...options} = JSON.parse(process.argv[2]);

const {url, port} = await startServer({
  database: await connectDatabase(databaseUrl),
  mediaStore: createFileMediaStore(mediaDirectory),
  ...options,
});

process.on('disconnect', () => process.exit());
process.send({url, port});
