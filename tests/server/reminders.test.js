import { clock, Device, serverFor, simulateServer, syncAll } from '@tests/support/devices';
import { F, NOW, reminderRecord, vehicle } from '@tests/support/records';

import { adoptRecords, amend } from '@/domain/garage/changes';
import { markDone } from '@/domain/reminders/completion';

const ME = 'me@example.com';
const [a, b] = [new Device(), new Device()];
const newAccount = simulateServer();
const oil = reminderRecord({ id: 'oil', dueOdometerKm: '13000', repeatKm: '5000' });

beforeEach(async () => {
  const answer = serverFor({ [ME]: await newAccount() });
  clock.now = NOW;
  for (const device of [a, b]) await device.reset(answer);
  await a.write(adoptRecords([vehicle(), F(12850), oil]));
  for (const device of [a, b]) await device.signIn(ME);
  await syncAll(a, b);
});

async function expectOpen(...wanted) {
  await syncAll(a, b);
  for (const device of [a, b])
    expect(device.garage().records.reminder.filter((each) => !each.doneDate)).toMatchObject(wanted);
}

test('two devices that mark it done make one successor', async () => {
  for (const device of [a, b]) await device.write(markDone(oil));
  await expectOpen({ id: 'oil.next1', dueOdometerKm: '17850' });
});

test('a late Mark done undoes nothing that has happened to the successor since', async () => {
  await a.write(markDone(oil));
  await a.write(amend({ id: 'oil.next1' }, { title: 'Oil and filter' }));
  await a.write(markDone(await a.find('oil.next1')));
  await a.sync();
  await b.write(markDone(oil));
  await expectOpen({ id: 'oil.next2', title: 'Oil and filter' });
  expect(await b.find('oil.next1')).toMatchObject({ title: 'Oil and filter' });
});

test('Undo reaches the other device, and it can be marked done again', async () => {
  const undo = await a.write(markDone(oil));
  await syncAll(a, b);
  await undo();
  await expectOpen({ id: 'oil' });
  await b.write(markDone(oil));
  await expectOpen({ id: 'oil.next1' });
});
