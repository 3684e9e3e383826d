import {createSlice} from '@reduxjs/toolkit';
import {applyChange, createEmptyRecords} from '@records/changes';
import {accountClosed} from './appSlice';

/** Mirrors the officer's database. Only the record store dispatches these actions. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyRecords,
  reducers: {
    recordsLoaded: (state, {payload: records}) => records,
    recordsChanged: (state, {payload: changes}) => {
      changes.forEach(change => applyChange(state, change));
    },
  },
  extraReducers: builder => builder.addCase(accountClosed, createEmptyRecords),
});

export const {recordsLoaded, recordsChanged} = recordsSlice.actions;
