import {createWavHeader, encodePcm, toMeterLevel} from '../pcm';

test('encodePcm writes clamped little-endian 16-bit samples', () => {
  const samples = Float32Array.of(0, 1, -2);

  expect([...encodePcm([{samples, sampleRate: 8000}])]).toEqual([
    0x00, 0x00, 0xff, 0x7f, 0x01, 0x80,
  ]);
});

test('encodePcm resamples one second of 48 kHz audio to 16,000 bytes', () => {
  const buffer = {samples: new Float32Array(4800), sampleRate: 48_000};

  expect(encodePcm(Array(10).fill(buffer))).toHaveLength(16_000);
});

test('createWavHeader describes 8 kHz 16-bit mono data', () => {
  expect(Buffer.from(createWavHeader(16_000)).toString('hex')).toBe(
    '52494646a43e000057415645666d74201000000001000100401f0000803e00000200100064617461803e0000',
  );
});

test.each([
  [0, 0],
  [0.001, 0],
  [0.01, 1 / 3],
  [1, 1],
])('toMeterLevel maps an RMS of %d to %d', (rms, expected) => {
  expect(toMeterLevel(rms)).toBeCloseTo(expected);
});
