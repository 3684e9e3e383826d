import {configChanged, settingsChanged} from '../slices/appSlice';

/** Stores any of `theme`, `language`, `dismissedVersion` and `hasSeenBatteryPrompt`. */
export const changeSettings =
  changedSettings =>
  async (dispatch, getState, {deviceDatabase}) => {
    dispatch(settingsChanged(changedSettings));
    await deviceDatabase.write({settings: getState().app.settings});
  };

/** Fetches the AppConfig, and stores it for launches without a network. */
export const refreshConfig =
  () =>
  async (dispatch, getState, {deviceDatabase, publicApi}) => {
    const config = await publicApi.fetchConfig();
    dispatch(configChanged(config));
    await deviceDatabase.write({config});
    return config;
  };
