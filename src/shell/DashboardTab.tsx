import type { ReactElement } from 'react';

import { Dashboard } from '@/features/dashboard/Dashboard';
import { NextReminders } from '@/features/reminders/NextReminders';

import { later } from './later';

const Chart = later('RecentEconomy')();

/** The Dashboard, with the cards that other features give it. */
export function DashboardTab(): ReactElement {
  return (
    <Dashboard
      Chart={Chart}
      dueReminders={<NextReminders pressing />}
      reminders={<NextReminders />}
    />
  );
}
