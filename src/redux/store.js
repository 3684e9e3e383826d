import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {appSlice} from './slices/appSlice';
import {liveSlice} from './slices/liveSlice';
import {recordsSlice} from './slices/recordsSlice';

export const createStore = extraArgument =>
  configureStore({
    reducer: combineSlices(appSlice, recordsSlice, liveSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // These development checks walk every record on each level-meter update.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
