import {getUpdateStatus} from '@domain/version';

export const selectLaunchPhase = state => state.app.launchPhase;

export const selectOfficer = state => state.app.officer;

export const selectIsSignInExpired = state => state.app.isSignInExpired;

/** A running visit can be finished after the sign-in has expired. */
export const selectIsSignedIn = ({app, records}) =>
  app.officer !== null && (!app.isSignInExpired || Boolean(records.meta.visit));

export const selectSettings = state => state.app.settings;

export const selectConfig = state => state.app.config;

export const selectAppVersion = state => state.app.appVersion;

export const selectIsOffline = ({app}) =>
  !app.isConnected || !app.isServerReachable;

/** A running visit can be finished before the update gate closes. */
export const selectIsUpdateRequired = ({app, records}) =>
  app.launchPhase === 'ready' &&
  getUpdateStatus(app.appVersion, app.config) === 'required' &&
  !records.meta.visit;

export const selectIsUpdateBannerVisible = ({app}) =>
  app.launchPhase === 'ready' &&
  getUpdateStatus(app.appVersion, app.config) !== 'current' &&
  app.settings.dismissedVersion !== app.config.latestVersion;

/** The time of the last successful sync, or null before the first one. */
export const selectSyncedAt = state =>
  state.records.meta.sync?.syncedAt ?? null;
