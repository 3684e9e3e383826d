import {createSlice} from '@reduxjs/toolkit';

const INITIAL_RECORDING = {
  /** 'recording', 'call', 'silent', or 'stopped' while the visit's end is being saved */
  status: 'stopped',
  startedMonotonicMs: null,
  /** Set once the recorder has stopped. */
  durationMs: null,
  storageLevel: 'ok',
  hasWriteFailed: false,
};

/** Frequently changing values that are never stored. */
export const liveSlice = createSlice({
  name: 'live',
  initialState: {
    recording: INITIAL_RECORDING,
    audioLevel: 0,
    location: {status: 'idle', fix: null},
    activeJobId: null,
    sentBytes: 0,
    nextAttemptTimes: {},
  },
  reducers: {
    recordingChanged: (state, {payload: fields}) => {
      Object.assign(state.recording, fields);
    },
    recordingEnded: state => {
      state.recording = INITIAL_RECORDING;
      state.audioLevel = 0;
    },
    audioLevelChanged: (state, {payload: level}) => {
      state.audioLevel = level;
    },
    locationChanged: (state, {payload: location}) => {
      state.location = location;
    },
    jobStarted: (state, {payload: job}) => {
      state.activeJobId = job.id;
      state.sentBytes = job.receivedBytes ?? 0;
    },
    jobProgressed: (state, {payload: sentBytes}) => {
      state.sentBytes = sentBytes;
    },
    jobEnded: state => {
      state.activeJobId = null;
      state.sentBytes = 0;
    },
    backoffChanged: (state, {payload: {jobId, nextAttemptAt}}) => {
      if (nextAttemptAt) {
        state.nextAttemptTimes[jobId] = nextAttemptAt;
      } else {
        delete state.nextAttemptTimes[jobId];
      }
    },
  },
});

export const {
  recordingChanged,
  recordingEnded,
  audioLevelChanged,
  locationChanged,
  jobStarted,
  jobProgressed,
  jobEnded,
  backoffChanged,
} = liveSlice.actions;
