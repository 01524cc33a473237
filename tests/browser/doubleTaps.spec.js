import { expect, test } from './driver';

test.use({ hasTouch: true });

// Before any tap, so that every timer is on this clock.
test.beforeEach(({ page }) => page.clock.install());

const GAP_MS = 150;

/** Raw input, which is sent on time whether or not the page is ready for it. */
const EVENTS = {
  touch: (x, y) => [
    ['Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }],
    ['Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }],
  ],
  mouse: (x, y, clickCount) =>
    ['mousePressed', 'mouseReleased'].map((type) => [
      'Input.dispatchMouseEvent',
      { type, x, y, button: 'left', clickCount },
    ]),
};

for (const [device, rate] of [
  ['touch', 1],
  ['mouse', 1],
  ['touch', 4],
  ['mouse', 4],
]) {
  test(`a second ${device} tap does nothing, on a CPU slowed ${rate}x`, async ({ app, page }) => {
    await app.addVehicle();
    for (const km of [12000, 12450, 12900, 13350]) await app.addFillUp(km, 30);
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setCPUThrottlingRate', { rate });

    async function tapTwice(control) {
      await control.click({ trial: true });
      const { x, y, width, height } = await control.boundingBox();
      const tap = (count) =>
        EVENTS[device](x + width / 2 + 3 * count, y + height / 2, count).map((event) =>
          devtools.send(...event),
        );
      // The page's timers stand still, so that a busy machine cannot stretch the gap.
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
      const first = tap(1);
      await new Promise((resolve) => setTimeout(resolve, GAP_MS));
      await Promise.all([...first, ...tap(2)]);
      await page.clock.resume();
      await expect(app.figure('tap-shield')).toHaveCount(0);
    }

    await tapTwice(app.button('Add fill-up'));
    await expect(app.field('Odometer')).toBeFocused();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await app.type({ Odometer: 13800, Volume: 30 });
    await tapTwice(app.button('Save'));
    await app.sees();

    await tapTwice(app.button('Add'));
    await app.sees('New entry');
    await tapTwice(app.button('Close'));
    await app.sees();

    await tapTwice(page.getByRole('tab', { name: 'Fill-ups' }));
    await expect(app.figure('fill-up-row')).toHaveCount(5);
    for (const row of [2, 3]) {
      await tapTwice(app.figure('fill-up-row').nth(row));
      await expect(page.getByRole('switch', { name: 'Full tank' })).toBeChecked();
      await expect(page.getByRole('switch', { name: 'Missed previous' })).not.toBeChecked();
      // Settings is under Close.
      await tapTwice(app.button('Close'));
      await app.sees();
    }

    await app.tap('Settings');
    await tapTwice(app.button(/^Currency/));
    await app.sees('Currency');
    for (const row of [5, 6, 7]) {
      await tapTwice(page.getByRole('radio').nth(row));
      await app.sees('Relabel existing entries?');
      await tapTwice(app.button('Cancel'));
      await app.sees('Currency');
    }
  });
}

test('a quick tap elsewhere, and typing, go through', async ({ app, page }) => {
  await app.addVehicle();
  await app.tap('Add fill-up');
  const volume = await app.field('Volume').boundingBox();
  await app.tap('Close');
  // With the clock stopped, the shield stays up for as long as the test needs.
  await app.button('Add fill-up').click({ trial: true });
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tap('Add fill-up');
  await page.keyboard.type('12450');
  await page.touchscreen.tap(volume.x + 20, volume.y + 20);
  await page.keyboard.type('30');
  await expect(app.figure('tap-shield')).toHaveCount(1);
  await expect(app.field('Odometer')).toHaveValue('12450');
  await expect(app.field('Volume')).toHaveValue('30');
});

test('a script that clicks the same spot at once loses no click', async ({ app }) => {
  await app.addVehicle();
  await app.addFillUp(12000, 30);
  for (const km of [12450, 12900]) {
    await app.tap('Add fill-up');
    await app.button('Save').tap();
    await expect(app.field('Odometer')).toHaveAttribute('aria-invalid', 'true');
    await app.type({ Odometer: km, Volume: 30 });
    await app.tap('Save');
  }
  await expect(app.figure('total-cost')).toHaveText('₹9,000.00');
});
