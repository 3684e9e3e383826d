import {setUpPhone} from './nativeModules/setUpPhone';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

const setUp = async initialProps => {
  const {audio} = setUpPhone('android');
  const {createElement, createRef} = require('react');
  const {act, render} = require('@testing-library/react-native/pure');
  const AudioPlayer = require('../views/AudioPlayer').default;
  const props = {
    ref: createRef(),
    uri: 'file:///1.m4a',
    isPlaying: true,
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
    ...initialProps,
  };
  const view = render(createElement(AudioPlayer, props));
  const run = action => act(async () => action());
  await run(() => {});

  return {
    ...props,
    ...audio,
    run,
    getSource: () => audio.context.sources.at(-1),
    update: changes =>
      run(() =>
        view.rerender(createElement(AudioPlayer, {...props, ...changes})),
      ),
    unmount: () => run(view.unmount),
  };
};

test('plays the file from startPositionMs', async () => {
  const {getSource} = await setUp({startPositionMs: 1500});

  expect(getSource()).toMatchObject({
    path: '/1.m4a',
    positionSeconds: 1.5,
    isPlaying: true,
  });
});

test('pausing suspends the context without reloading', async () => {
  const {context, update} = await setUp();

  await update({isPlaying: false});

  expect(context.sources.map(source => source.isPlaying)).toEqual([false]);
  expect(context.isRunning).toBe(false);
});

test('a new URI plays on the running context', async () => {
  const {context, update} = await setUp();

  await update({uri: 'file:///2.m4a'});

  expect(context.sources.map(source => source.isPlaying)).toEqual([
    false,
    true,
  ]);
  expect(context.isRunning).toBe(true);
});

test('unmounting suspends the context', async () => {
  const {context, unmount} = await setUp();

  await unmount();

  expect(context.isRunning).toBe(false);
});

test('seekTo takes milliseconds', async () => {
  const {ref, run, getSource} = await setUp();

  await run(() => ref.current.seekTo(2500));

  expect(getSource().positionSeconds).toBe(2.5);
});

test('onProgress reports milliseconds', async () => {
  const {emit, run, getSource, onProgress} = await setUp();

  await run(() =>
    emit('positionChanged', {value: 3.25}, getSource().onPositionChanged),
  );

  expect(onProgress).toHaveBeenLastCalledWith(3250);
});

test('a new onProgress keeps the native listener', async () => {
  const {getSource, update} = await setUp();
  const listenerId = getSource().onPositionChanged;

  await update({onProgress: jest.fn()});

  expect(getSource().onPositionChanged).toBe(listenerId);
});

test('the reload after the end does not apply startPositionMs again', async () => {
  const {emit, run, getSource, onEnd} = await setUp({startPositionMs: 1500});

  await run(() => emit('ended', {}, getSource().onEnded));

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(getSource()).toMatchObject({positionSeconds: 0, isPlaying: false});
});

test('an undecodable file calls onError', async () => {
  const {context, update, onError} = await setUp();
  context.createFileSource.mockReturnValue(undefined);

  await update({uri: 'file:///broken.m4a'});

  expect(onError).toHaveBeenCalledTimes(1);
});
