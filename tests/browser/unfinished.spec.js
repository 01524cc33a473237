import { Driver, expect, test } from './driver';

async function newTab(context) {
  const tab = new Driver(await context.newPage());
  await tab.page.goto('/');
  return tab;
}

async function startExpense(tab, amount) {
  await tab.tap('Add');
  await tab.tap('Expense');
  await tab.choose('Tolls');
  await tab.type({ Amount: amount });
}

test('a reload straight after a key keeps it, and the draft is saved once', async ({
  app,
  page,
}) => {
  await app.addVehicle();
  await app.startFillUp(12000, 30);
  for (const note of ['a', 'ab', 'abc']) {
    await app.type({ Note: note });
    await page.reload();
    await expect(app.field('Note')).toHaveValue(note);
  }
  await app.save();
  await page.reload();
  await expect(app.figure('total-cost')).toHaveText('₹3,000.00');
  await app.sees();
});

test('each tab keeps its own draft, and a closed tab’s goes to the next new one', async ({
  app,
  context,
}) => {
  await app.addVehicle();
  await startExpense(app, 100);
  const second = await newTab(context);
  await startExpense(second, 7);
  await Promise.all([app.page.reload(), second.page.reload()]);
  await expect(app.field('Amount')).toHaveValue('100');
  await expect(second.field('Amount')).toHaveValue('7');

  await app.save();
  await second.page.close();
  await expect
    .poll(() => app.page.evaluate(async () => (await navigator.locks.query()).held.length))
    .toBe(1);
  const third = await newTab(context);
  await expect(third.field('Amount')).toHaveValue('7');
  await third.save();
  await expect(app.figure('total-cost')).toHaveText('₹107.00');
});

test('a duplicated tab does not share the draft', async ({ app, page }) => {
  await app.addVehicle();
  await startExpense(app, 100);
  // A window that a page opens starts with a copy of its session storage.
  const [copy] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate('void open(location.href)'),
  ]);
  await expect(new Driver(copy).field('Amount')).toHaveValue('');
  await page.reload();
  await expect(app.field('Amount')).toHaveValue('100');
});

test('a delete question is asked again after another tab saves, and Undo restores all', async ({
  app,
  context,
}) => {
  await app.addVehicle();
  await app.addFillUp(12000, 30);
  await app.tap('Garage');
  await app.tap('Edit Blue hatchback');
  await app.tap('Delete');
  await expect(app.text('1 entry (1 fill-up)')).toBeVisible();
  await (await newTab(context)).addExpense('Tolls', 50);
  await app.tap('Delete vehicle');
  await expect(app.text('2 entries (1 fill-up and 1 expense)')).toBeVisible();
  await app.tap('Delete vehicle');
  await expect(app.text('Your garage is empty')).toBeVisible();
  await app.tap('Undo');
  await expect(app.figure('total-cost')).toHaveText('₹3,050.00');
});

test('so is the question about relabelling', async ({ app, context }) => {
  await app.addVehicle();
  await app.addFillUp(12000, 30);
  await app.tap('Settings');
  await app.tap(/^Currency/);
  await app.choose(/EUR/);
  await expect(app.text('You have 1 entry in INR')).toBeVisible();
  const other = await newTab(context);
  await other.addExpense('Tolls', 50);
  await app.tap('Relabel as EUR');
  await expect(app.text('You have 2 entries in INR')).toBeVisible();
  await app.tap('Relabel as EUR');
  await expect(other.figure('total-cost')).toHaveText('€3,050.00');
});
