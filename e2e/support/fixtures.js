import {test as baseTest, expect} from '@playwright/test';
import {createMemoryMediaStore} from '../../dev/fakes/createMemoryMediaStore.js';
import {serveBuiltPreview} from '../../dev/preview/startPreview.js';
import {seedCase} from '../../dev/server/demo/seedDemoData.js';
import {startIsolatedServer} from '../../dev/server/startIsolatedServer.js';
import {createDevice} from './createDevice.js';

export {expect};

export const test = baseTest.extend({
  /** 'file' or 'memory'. */
  mediaStoreKind: ['file', {option: true}],

  /** A server of the test's own, with the test accounts and no cases. */
  server: async ({mediaStoreKind}, provide) => {
    const sentMessages = [];
    const server = await startIsolatedServer({
      cases: [],
      mediaStore:
        mediaStoreKind === 'memory' ? createMemoryMediaStore() : undefined,
      onSms: message => sentMessages.push(message),
    });

    /** Seeds a case in the form of DEMO_CASES, and returns its row. */
    const addCase = async demoCase => {
      const id = await seedCase(server, server.actors, demoCase);
      return server.database('cases').where({id}).first();
    };

    await provide({...server, sentMessages, addCase});
    await server.close();
  },

  /** The preview, which also proxies /office to the back office. */
  baseURL: async ({server}, provide) => {
    const preview = await serveBuiltPreview({
      apiUrl: server.url,
      ca: server.ca,
      outputDirectory: process.env.PREVIEW_DIRECTORY,
    });
    await provide(preview.url);
    await preview.close();
  },

  /** The launched app's fake device. An uncaught error in the app fails the test. */
  device: [
    async ({page}, provide) => {
      const uncaughtErrors = [];
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      const device = createDevice(page);
      await device.launch();

      await provide(device);

      expect(uncaughtErrors).toEqual([]);
    },
    {auto: true},
  ],
});
