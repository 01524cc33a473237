import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deviceNumberStyle } from '@/services/locale';
import type { Day } from '@/utils/calendar';
import { localDay } from '@/utils/timestamp';

const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    today: localDay(Date.now()),
    numberStyle: deviceNumberStyle(),
    /** Why the phone's backup copy is out of date, if it is. */
    backupError: null as string | null,
  }),
  reducers: {
    dayChecked(state, { payload }: PayloadAction<Day>) {
      state.today = payload;
    },
    backupEnded(state, { payload }: PayloadAction<string | null>) {
      state.backupError = payload;
    },
  },
});

export const { dayChecked, backupEnded } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
