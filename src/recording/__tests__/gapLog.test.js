import {createGapLog} from '../gapLog';

const GAP = {offsetMs: 5000, durationMs: 4000, reason: 'silence'};

/** Logs `GAP`, then 60 buffers of 100 ms that arrive `intervalMs` apart. */
const listGapsAfterBuffers = intervalMs => {
  const onChange = jest.fn();
  const gapLog = createGapLog(onChange);
  gapLog.putGap(GAP);
  for (let index = 0; index < 60; index += 1) {
    gapLog.reportSound(9000 + index * intervalMs, 100);
  }
  return onChange.mock.lastCall[0];
};

test('a gap stays when the audio after it arrives in real time', () => {
  expect(listGapsAfterBuffers(100)).toEqual([GAP]);
});

test('a gap is withdrawn when its audio arrives late, in a burst', () => {
  expect(listGapsAfterBuffers(1)).toEqual([]);
});

test('a gap that is reported again as it grows is logged once', () => {
  const onChange = jest.fn();
  const gapLog = createGapLog(onChange);

  gapLog.putGap(GAP);
  gapLog.putGap({...GAP, durationMs: 9000});

  expect(onChange).toHaveBeenLastCalledWith([
    {offsetMs: 5000, durationMs: 9000, reason: 'silence'},
  ]);
});
