import { readFileSync } from 'node:fs';

import { expect, test } from './driver';

/** Fills IndexedDB as 0.1.0 left it, from a page on the app's origin that does not run the app. */
async function installStore(page, fixture) {
  await page.goto('/manifest.json');
  await page.evaluate(
    async (databases) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      for (const [name, values] of Object.entries(databases)) {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () => {
          const entries = opening.result.createObjectStore('entries');
          for (const [key, value] of Object.entries(values)) entries.add(value, key);
        };
        (await result(opening)).close();
      }
    },
    JSON.parse(readFileSync(`tests/fixtures/0.1.0/${fixture}`, 'utf8')),
  );
}

const upgraded = test.extend({
  fixture: ['store.json', { option: true }],
  page: async ({ page, fixture }, provide) => {
    await installStore(page, fixture);
    await provide(page);
  },
});

upgraded('0.1.0’s data opens with its figures, and takes a fill-up', async ({ app, page }) => {
  await expect(app.figure('total-cost')).toHaveText('₹18,881.04');
  await expect(app.figure('last-economy')).toHaveText('12.2 km/l');

  // In the miles and US gallons that the driver chose.
  await app.addFillUp(9200, 9, { Price: 380 });
  await page.reload();
  await expect(app.figure('total-cost')).toHaveText('₹22,301.04');
  await expect(app.figure('last-economy')).toHaveText('14.2 km/l');
  await app.tab('Fill-ups');
  await expect(app.figure('fill-up-row')).toHaveCount(7);
  await app.tab('Expenses');
  await expect(app.figure('expense-row')).toHaveCount(2);

  await app.tap('Garage');
  await page.getByRole('button', { name: /^Auto/ }).click();
  await app.tab('Dashboard');
  await expect(app.figure('total-cost')).toHaveText('₹1,280.00');
  await expect(app.figure('last-economy')).toHaveText('25.0 km/kg');
});

upgraded.describe('a store of three pages', () => {
  upgraded.use({ fixture: 'large-store.json' });

  upgraded('opens whole, and takes a fill-up', async ({ app, page }) => {
    await expect(app.figure('total-cost')).toHaveText('₹8,41,505.16');
    await app.addFillUp(125165, 30);
    await page.reload();
    await expect(app.figure('total-cost')).toHaveText('₹8,44,505.16');
    await expect(app.figure('last-economy')).toHaveText('15.0 km/l');
  });
});
