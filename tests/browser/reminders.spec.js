import { Driver, expect, test } from './driver';

/** Those that Chromium itself holds for the site. */
const shown = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title, body }) => `${title}. ${body}`);
  });

/** Counts each time that a page shows one, as a second with the same tag would replace the first. */
async function countShowings(context) {
  const showings = [];
  await context.exposeFunction('noteShowing', (title) => showings.push(title));
  await context.addInitScript(() => {
    const { prototype } = ServiceWorkerRegistration;
    const { showNotification } = prototype;
    prototype.showNotification = function (...parts) {
      window.noteShowing(parts[0]);
      return showNotification.apply(this, parts);
    };
  });
  return showings;
}

async function addReminder(app, values) {
  await app.tap('Add');
  await app.tap('Reminder');
  await app.type(values);
  await app.save();
}

test.describe('with permission', () => {
  test.use({ permissions: ['notifications'] });

  test('check 7: a fill-up makes a service due, and one of two tabs notifies', async ({
    app,
    page,
    context,
  }) => {
    const showings = await countShowings(context);
    await app.addVehicle();
    await page.reload();
    await addReminder(app, { Title: 'Service', 'Due odometer': 13000, 'Lead distance': 200 });
    const other = new Driver(await context.newPage());
    await other.page.goto('/');
    await expect(other.figure('reminder-state')).toHaveText('Upcoming');
    expect(await shown(page)).toEqual([]);

    await app.addFillUp(12850, 30);
    for (const each of [app, other]) await expect(each.figure('reminder-state')).toHaveText('Due');
    await expect(app.figure('reminder-row')).toContainText('85%');
    await expect
      .poll(() => shown(page))
      .toEqual(['Service. Blue hatchback: 150 km left (13,000 km)']);
    await other.page.close();

    // No driver reaches the system's tray, so the tap is raised in the worker.
    await context.serviceWorkers()[0].evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const event = new Event('notificationclick');
      self.dispatchEvent(
        Object.assign(event, { notification, waitUntil: (job) => job.catch(() => {}) }),
      );
    });
    await app.sees('Edit reminder');
    await app.tap('Mark done');
    await app.sees('Reminders');
    await page.reload();
    await expect(app.figure('reminder-state')).toHaveText('Done');
    expect(showings).toEqual(['Service']);
  });

  test('an open page notifies at 9 on the day, and withdraws it once done', async ({
    app,
    page,
  }) => {
    await page.clock.install({ time: new Date('2028-02-29T08:50:00+05:30') });
    await page.reload();
    await app.addVehicle();
    await addReminder(app, { Title: 'MOT', 'Due date': '2028-03-10', 'Lead time': 10 });
    expect(await shown(page)).toEqual([]);
    await page.clock.fastForward('11:00');
    await expect
      .poll(() => shown(page))
      .toEqual(['MOT. Blue hatchback: 10 days left (10 Mar 2028)']);
    await app.tap('Reminders');
    await app.tap('Mark done');
    await expect.poll(() => shown(page)).toEqual([]);
  });
});

test('without permission, reminders show under a banner', async ({ app }) => {
  await app.addVehicle();
  await addReminder(app, { Title: 'Insurance', 'Due date': '2020-01-01' });
  await app.tap('Reminders');
  await expect(app.figure('reminder-state')).toHaveText('Overdue');
  await expect(app.text(/^Notifications are off, so/)).toBeVisible();
});
