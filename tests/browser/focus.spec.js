import { expect, test } from './driver';

test('focus moves into a dialog, and back to what opened it', async ({ app, page }) => {
  await app.addVehicle();
  await app.button('Settings').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Settings' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button('Settings')).toBeFocused();

  await app.button('Add').press('Enter');
  await app.button('Expense').press('Enter');
  await page.keyboard.type('12');
  await page.keyboard.press('Escape');
  await app.button('Keep editing').press('Enter');
  await expect(app.field('Amount')).toBeFocused();
  await page.getByRole('radio', { name: 'Tolls' }).press('Space');
  await app.field('Amount').press('Enter');
  await expect(app.button('Add')).toBeFocused();
});

test('arrow keys choose among radios and tabs, and only move in a list', async ({ app, page }) => {
  const radio = (name) => page.getByRole('radio', { name, exact: true });
  await app.addVehicle();
  await page.getByRole('tab', { name: 'Dashboard' }).press('ArrowRight');
  await expect(page.getByRole('tab', { name: 'Fill-ups', selected: true })).toBeFocused();

  await app.tap('Settings');
  await radio('L').press('ArrowRight');
  await expect(radio('US gal')).toBeChecked();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('ArrowLeft');
  await expect(radio('imp gal')).toBeChecked();
  await expect(radio('imp gal')).toBeFocused();

  await app.tap(/^Currency/);
  await page.getByRole('radio').first().press('ArrowDown');
  await expect(page.getByRole('radio', { name: /USD/, checked: false })).toBeFocused();
});

test('at 320x568 the first error scrolls into view, on every try', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.addVehicle();
  await app.startFillUp(12000, 30, { Date: '2099-01-01T10:00' });
  for (let attempt = 0; attempt < 2; attempt++) {
    await app.field('Odometer').click();
    await app.tap('Save');
    await expect(app.text('The date cannot be in the future.')).toBeInViewport({ ratio: 1 });
  }
  await app.type({ Odometer: 'abc', Note: 'At the foot of the form' });
  await app.tap('Save');
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
  await expect(app.field('Odometer')).toBeInViewport({ ratio: 1 });
});

test('the focused field stays in view when a keyboard takes the room', async ({ app, page }) => {
  await app.addVehicle();
  await app.startFillUp(12000, 30);
  await app.field('Note').click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(app.field('Note')).toBeInViewport({ ratio: 1 });
});
