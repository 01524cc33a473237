// The system starts the app for these with no screen, so they are defined as it loads.
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { REFRESH_TASK } from '@/services/notifications/notifications';
import { refreshReminders } from '@/store/reminders/refresh';
import { appStore } from '@/store/store';

defineTask(REFRESH_TASK, () =>
  appStore()
    .dispatch(refreshReminders())
    .then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
);
