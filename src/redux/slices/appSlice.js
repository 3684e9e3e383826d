import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_RADII} from '@domain/location';

const initialState = {
  /** 'loading', 'ready', 'loadFailed' or 'newerFormat' */
  launchPhase: 'loading',
  appVersion: null,
  officer: null,
  isSignInExpired: false,
  /** The number of mounted forms that defer the update gate and the sign-in screen. */
  gateDeferralCount: 0,
  isConnected: true,
  isServerReachable: true,
  settings: {
    theme: 'system',
    /** Null follows the phone's language. */
    language: null,
    dismissedVersion: null,
    hasSeenBatteryPrompt: false,
  },
  /** Applies until the first AppConfig arrives. */
  config: {
    minVersion: '0.0.0',
    latestVersion: '0.0.0',
    currencyCode: 'INR',
    androidStoreUrl: null,
    iosStoreUrl: null,
    ...DEFAULT_RADII,
  },
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchStarted: (state, {payload: appVersion}) => {
      state.launchPhase = 'loading';
      state.appVersion = appVersion;
    },
    launchFinished: state => {
      state.launchPhase = 'ready';
    },
    launchFailed: (state, {payload: errorCode}) => {
      state.launchPhase =
        errorCode === 'newer_format' ? 'newerFormat' : 'loadFailed';
    },
    settingsChanged: (state, {payload: settings}) => {
      Object.assign(state.settings, settings);
    },
    configChanged: (state, {payload: config}) => {
      Object.assign(state.config, config);
    },
    accountOpened: (state, {payload: officer}) => {
      state.officer = officer;
      state.isSignInExpired = false;
    },
    accountClosed: state => {
      state.officer = null;
      state.isSignInExpired = false;
    },
    signInExpired: state => {
      state.isSignInExpired = true;
    },
    gateDeferralAdded: state => {
      state.gateDeferralCount += 1;
    },
    gateDeferralRemoved: state => {
      state.gateDeferralCount -= 1;
    },
    connectionChanged: (state, {payload: isConnected}) => {
      state.isConnected = isConnected;
    },
    reachabilityChanged: (state, {payload: isServerReachable}) => {
      state.isServerReachable = isServerReachable;
    },
  },
});

export const {
  launchStarted,
  launchFinished,
  launchFailed,
  settingsChanged,
  configChanged,
  accountOpened,
  accountClosed,
  signInExpired,
  gateDeferralAdded,
  gateDeferralRemoved,
  connectionChanged,
  reachabilityChanged,
} = appSlice.actions;
