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

    listFiles: () => page.evaluate(() => window.controls.fileSystem.list('')),

    /** Starts the app. If it is running, this kills it first; its stored data stays. */
    launch: async () => {
      await page.goto('/');
      await waitForLaunch();
    },
  };
};
