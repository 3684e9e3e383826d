import {getUpdateStatus} from '@domain/version';

export const selectLaunchPhase = state => state.app.launchPhase;

export const selectOfficer = state => state.app.officer;

export const selectIsSignInExpired = state => state.app.isSignInExpired;

/** A running visit or an unsaved form can be finished despite an expired sign-in or the update gate. */
const selectAreGatesDeferred = ({app, records}) =>
  Boolean(records.meta.visit) || app.gateDeferralCount > 0;

export const selectIsSignedIn = state =>
  state.app.officer !== null &&
  (!state.app.isSignInExpired || selectAreGatesDeferred(state));

export const selectSettings = state => state.app.settings;

export const selectConfig = state => state.app.config;

export const selectAppVersion = state => state.app.appVersion;

export const selectIsOffline = ({app}) =>
  !app.isConnected || !app.isServerReachable;

export const selectIsUpdateRequired = state =>
  state.app.launchPhase === 'ready' &&
  getUpdateStatus(state.app.appVersion, state.app.config) === 'required' &&
  !selectAreGatesDeferred(state);

export const selectIsUpdateBannerVisible = ({app}) =>
  app.launchPhase === 'ready' &&
  getUpdateStatus(app.appVersion, app.config) !== 'current' &&
  app.settings.dismissedVersion !== app.config.latestVersion;

/** The time of the last successful sync, or null before the first one. */
export const selectSyncedAt = state =>
  state.records.meta.sync?.syncedAt ?? null;
