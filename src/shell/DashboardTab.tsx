import type { ReactElement } from 'react';

import { Dashboard } from '@/features/dashboard/Dashboard';
import { NextReminders } from '@/features/reminders/NextReminders';

/** The Dashboard, with the cards that other features give it. */
export function DashboardTab(): ReactElement {
  return <Dashboard reminders={<NextReminders />} />;
}
