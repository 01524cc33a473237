import { F, garageWith, vehicle } from '@tests/support/records';

import { doubtsAbout } from './doubts';

function doubts(records) {
  const file = { records: records.map((record, index) => ({ record, row: index + 2 })) };
  return doubtsAbout(file, garageWith([vehicle()]), { records });
}

test('points out a total that is not volume times price, but not rounding', () => {
  const rounded = F(1000, 4.785, { unitPrice: '104.5', total: '500.00' });
  expect(doubts([rounded, F(1450, 30, { total: '30.00' })])).toEqual({
    oddTotalRows: [3],
    outOfOrder: 0,
  });
});

test('counts the readings that would be out of order', () => {
  expect(doubts([F(1000), F(14500), F(1900), F(2350)]).outOfOrder).toBe(1);
});
