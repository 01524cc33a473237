import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { type Coordination, createCoordination } from '@/services/storage/coordination';
import type { Database } from '@/services/storage/database';

import { deviceReducer } from './deviceSlice';
import { garageReducer, type GarageState } from './garageSlice';

export interface RootState {
  data: GarageState;
  device: ReturnType<typeof deviceReducer>;
}

/** What the write path holds besides the state. `database` is null until the store has been read. */
export interface Connection extends Coordination {
  database: Database | null;
}

export type Thunk<Result> = ThunkAction<Result, RootState, Connection, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Connection, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(): AppStore {
  const connection: Connection = { ...createCoordination(), database: null };
  return configureStore({
    reducer: { data: garageReducer, device: deviceReducer },
    // These development checks walk the whole history on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: connection },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
