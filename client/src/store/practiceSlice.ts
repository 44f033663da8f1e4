import { createSlice } from '@reduxjs/toolkit';
import { INITIAL_PRACTICE_STATE } from '@glowstep/core/practice/practiceState';
import { PRACTICE_TRANSITIONS } from '@glowstep/core/practice/transitions';

export const practiceSlice = createSlice({
  name: 'practice',
  initialState: INITIAL_PRACTICE_STATE,
  reducers: PRACTICE_TRANSITIONS,
});

export const practiceActions = practiceSlice.actions;
