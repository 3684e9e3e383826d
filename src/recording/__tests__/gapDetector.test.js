import {createGapDetector} from '../gapDetector';

const createDetectorWithSoundAt = offsetMs => {
  const detector = createGapDetector();
  detector.reportSound(offsetMs);
  return detector;
};

test('a pause shorter than 3 s is not a gap', () => {
  const detector = createDetectorWithSoundAt(1000);

  expect(detector.reportSound(3900)).toBeNull();
});

test('sound after 3 s without any ends a silence gap', () => {
  const detector = createDetectorWithSoundAt(1000);

  expect(detector.reportSound(9000)).toEqual({
    offsetMs: 1000,
    durationMs: 8000,
    reason: 'silence',
  });
});

test('an interruption labels the gap as a call', () => {
  const detector = createDetectorWithSoundAt(1000);
  detector.reportInterruption('began', 1100);

  expect(detector.reportSound(61_000).reason).toBe('call');
});

test('an interruption that does not mute the microphone keeps the status recording', () => {
  const detector = createDetectorWithSoundAt(1000);
  detector.reportInterruption('began', 1050);
  detector.reportSound(1100);

  expect(detector.getStatus(1200)).toBe('recording');
});

test('an old interruption that never ended does not label a later gap', () => {
  const detector = createDetectorWithSoundAt(0);
  detector.reportInterruption('began', 0);
  for (let offsetMs = 100; offsetMs <= 5000; offsetMs += 100) {
    detector.reportSound(offsetMs);
  }

  expect(detector.getStatus(9000)).toBe('silent');
});

test('the status is call within a second of the interruption', () => {
  const detector = createDetectorWithSoundAt(1000);
  detector.reportInterruption('began', 1100);

  expect(detector.getStatus(2000)).toBe('call');
});

test('the status is silent when audio does not return after the call', () => {
  const detector = createDetectorWithSoundAt(1000);
  detector.reportInterruption('began', 1100);
  detector.reportInterruption('ended', 30_000);

  expect(detector.getStatus(33_000)).toBe('silent');
});
