import {Buffer} from 'node:buffer';

const CONTROL_NAMES = [
  'advance',
  'getNotification',
  'jumpWallClock',
  'moveTo',
  'pressNotification',
  'setNextDocument',
  'setNextImages',
  'update',
];

/** Returns the fake device's controls in `page`, as asynchronous functions. */
export const createDevice = page => {
  const waitForLaunch = () => page.waitForFunction(() => window.controls);

  const callControl = (name, args) =>
    page.evaluate(call => window.controls[call.name](...call.args), {
      name,
      args,
    });

  return {
    ...Object.fromEntries(
      CONTROL_NAMES.map(name => [name, (...args) => callControl(name, args)]),
    ),

    getHistory: () => page.evaluate(() => window.controls.history),

    /** Returns the contents of the files on the phone. */
    readFiles: async () => {
      const contents = await page.evaluate(() => {
        const {list, read} = window.controls.fileSystem;
        return list('').map(read);
      });
      return contents.map(bytes => Buffer.from(bytes));
    },

    /** Starts the app. If it is running, this kills it first; its stored data stays. */
    launch: async () => {
      await page.goto('/');
      await waitForLaunch();
    },
  };
};
