import { createSelector } from '@reduxjs/toolkit';

import { costOfOwnership } from '@/domain/costs/costs';
import { Display } from '@/domain/display/display';
import { workOutEconomy } from '@/domain/fuel/economy';
import { activeLog, type Garage, type VehicleLog } from '@/domain/garage/garage';
import { figuresFor } from '@/domain/costs/months';
import { classifyReadings } from '@/domain/distance/odometer';
import type { LocalSettings, Settings } from '@/domain/records/settings';
import { type Day, dayOfMonth, monthOf, previousMonth } from '@/utils/calendar';

import type { Status } from './garageSlice';
import type { RootState } from './store';

export const selectStatus = (state: RootState): Status => state.data.status;
export const selectGarage = (state: RootState): Garage => state.data.garage;
export const selectSettings = (state: RootState): Settings => state.data.garage.settings;
export const selectLocal = (state: RootState): LocalSettings => state.data.garage.local;
export const selectLogs = (state: RootState): readonly VehicleLog[] => state.data.garage.logs;
export const selectToday = (state: RootState): Day => state.device.today;
export const selectBackupError = (state: RootState): string | null => state.device.backupError;
export const selectActiveLog = (state: RootState): VehicleLog | undefined =>
  activeLog(selectGarage(state));

const selectCurrency = (state: RootState): string => selectSettings(state).currency;

export const selectDisplay = createSelector(
  [
    selectCurrency,
    (state: RootState) => selectSettings(state).distanceUnit,
    (state: RootState) => selectSettings(state).volumeUnit,
    (state: RootState) => selectSettings(state).economyFormat,
    (state: RootState) => state.device.numberStyle,
  ],
  (currency, distanceUnit, volumeUnit, economyFormat, style) =>
    new Display({ currency, distanceUnit, volumeUnit, economyFormat }, style),
);

/** The active vehicle with its readings judged and its economy worked out. */
export const selectHistory = createSelector([selectActiveLog], (log) => {
  if (!log) return null;
  const { outOfOrder } = classifyReadings(log);
  return { log, outOfOrder, ...workOutEconomy(log) };
});

export const selectMonthFigures = createSelector(
  [selectActiveLog, selectCurrency, selectToday],
  (log, currency, today) => {
    if (!log) return null;
    const month = monthOf(today);
    const sameDaysLastMonth = { month: previousMonth(month), throughDay: dayOfMonth(today) };
    return {
      month,
      sameDaysLastMonth,
      current: figuresFor({ month }, log, currency),
      before: figuresFor(sameDaysLastMonth, log, currency),
    };
  },
);

export const selectOwnership = createSelector(
  [selectActiveLog, selectCurrency],
  (log, currency) => log && costOfOwnership(log, currency),
);
