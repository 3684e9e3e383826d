import {setUpPhone} from './nativeModules/setUpPhone';

const CELLULAR = {type: 'cellular', isConnected: true};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const subscribe = async (platform, initialState) => {
  const {modules, emit} = setUpPhone(platform);
  modules.RNCNetInfo.getCurrentState.mockResolvedValue(initialState);
  const reports = [];
  require('../network')
    .createNetwork('https://doorstep.example')
    .subscribe(isConnected => reports.push(isConnected));
  await jest.advanceTimersByTimeAsync(0);
  return {
    reports,
    changeState: state => emit('netInfo.networkStatusDidChange', state),
  };
};

test.each([
  [{...CELLULAR, isInternetReachable: true}, true],
  [{...CELLULAR, isInternetReachable: false}, false],
  [{type: 'none', isConnected: false, isInternetReachable: false}, false],
  [{type: 'unknown', isConnected: null}, true],
])('on Android, %j is reported as %j', async (state, expected) => {
  const {reports} = await subscribe('android', state);

  expect(reports).toEqual([expected]);
});

test('a change of details is not reported', async () => {
  const state = {...CELLULAR, isInternetReachable: true};
  const {reports, changeState} = await subscribe('android', state);

  changeState({...state, details: {cellularGeneration: '3g'}});

  expect(reports).toEqual([true]);
});

test('iOS probes only the API server', async () => {
  await subscribe('ios', CELLULAR);

  const requests = fetch.mock.calls.map(
    ([url, {method}]) => `${method} ${url}`,
  );
  expect([...new Set(requests)]).toEqual([
    'HEAD https://doorstep.example/ping',
  ]);
});

test('on iOS, a captive portal is offline until a later probe succeeds', async () => {
  fetch.mockResolvedValue({status: 200});
  const {reports} = await subscribe('ios', CELLULAR);

  fetch.mockResolvedValue({status: 204});
  await jest.advanceTimersByTimeAsync(10_000);

  expect(reports).toEqual([true, false, true]);
});
