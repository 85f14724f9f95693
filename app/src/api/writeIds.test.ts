import { Problem } from '@keyround/core/problems/problem';
import { expect, test } from 'vitest';
import { ApiError } from './apiError';
import { createWriteIds } from './writeIds';

const lost = new Problem('unreachable');
const refused = new ApiError(409, new Problem('client_id_reused').body('en'));
const [on, off] = [true, false].map((archived) => ({ id: 'site', archived }));

test.each([
  [
    'a retry after a lost reply keeps its id, and a repeat after success does not',
    [[on, lost], [on], [on]],
    [1, 1, 2],
  ],
  ['on (reply lost), off, on is three writes', [[on, lost], [off], [on]], [1, 2, 3]],
  [
    'a write to another record in between changes nothing',
    [[on, lost], [{ ...on, id: 'annex' }], [on]],
    [1, 2, 1],
  ],
  ['a refusal frees the id', [[on, refused], [on]], [1, 2]],
])('%s', async (_, attempts, expected) => {
  let count = 0;
  const withId = createWriteIds(() => ++count);
  const used = [];
  for (const [input, failure] of attempts) {
    await withId('editSite', input, async (id) => {
      used.push(id);
      if (failure) throw failure;
    }).catch(() => {});
  }
  expect(used).toEqual(expected);
});

test('a stock move that is edited after a lost reply keeps its id, until its sender knows that it counted', async () => {
  let count = 0;
  const withId = createWriteIds(() => ++count);
  const move = (reason, answer) => withId('adjustStock', { id: 'part', delta: 10, reason }, answer);
  await move('Delivry', () => Promise.reject(lost)).catch(() => {});
  const refusingTheFirstId = async (id) => (id === 1 ? Promise.reject(refused) : id);
  await expect(move('Delivery', refusingTheFirstId)).rejects.toThrow('counted_already');
  expect(await move('Delivery', refusingTheFirstId)).toBe(2);
});
