import type { ComponentProps, ComponentType } from 'react';

import { ExpenseForm } from '@/features/entry-forms/ExpenseForm';
import { FillUpForm } from '@/features/entry-forms/FillUpForm';
import { ReadingForm } from '@/features/entry-forms/ReadingForm';
import { GaragePage } from '@/features/garage/GaragePage';
import { ImportPage } from '@/features/import/ImportPage';
import { MergePage } from '@/features/merge/MergePage';
import { SetAsidePage } from '@/features/set-aside/SetAsidePage';
import { CurrencyPage } from '@/features/settings/CurrencyPage';
import { SettingsPage } from '@/features/settings/SettingsPage';
import { ServerPage } from '@/features/sign-in/ServerPage';
import { SignInPage } from '@/features/sign-in/SignInPage';
import { VehicleForm } from '@/features/vehicle-form/VehicleForm';

import { Home } from './Home';
import { TABS } from './tabTable';

/** Every screen and its link. A screen's props are its parameters, and its code runs when it opens. */
export const ROUTES = {
  Home: { path: `:tab(${TABS.map(({ key }) => key).join('|')})?`, screen: () => Home },
  FillUp: { path: 'fill-up/:id?', screen: () => FillUpForm },
  Expense: { path: 'expense/:id?', screen: () => ExpenseForm },
  Reading: { path: 'reading/:id?', screen: () => ReadingForm },
  Garage: { path: 'garage', screen: () => GaragePage },
  Vehicle: { path: 'vehicle/:id?', screen: () => VehicleForm },
  Settings: { path: 'settings', screen: () => SettingsPage },
  Currency: { path: 'settings/currency', screen: () => CurrencyPage },
  Merge: { path: 'garage/merge', screen: () => MergePage },
  SignIn: { path: 'sign-in', screen: () => SignInPage },
  Server: { path: 'settings/server', screen: () => ServerPage },
  SetAside: { path: 'set-aside', screen: () => SetAsidePage },
  Import: { path: 'import', screen: () => ImportPage },
} satisfies Record<string, { path: string; screen: () => ComponentType<never> }>;

export type RouteName = keyof typeof ROUTES;

type Params = { [Name in RouteName]: ComponentProps<ReturnType<(typeof ROUTES)[Name]['screen']>> };

// Gives `useNavigate` its types, so that no feature has to import this file.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Params {}
  }
}
