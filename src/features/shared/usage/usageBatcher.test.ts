import { recordUsage } from '@/services/api/generated';

import { createUsageBatcher } from './usageBatcher';

jest.mock('@/services/api/generated', () => ({
  ...jest.requireActual('@/services/api/generated'),
  recordUsage: jest.fn(async () => undefined),
}));

test('a batch holds only allow-listed names, in sorted order', () => {
  const batcher = createUsageBatcher();
  ['Today', 'Confession', 'Lectio', 'Clergy', 'News'].forEach(batcher.countView);

  batcher.flushBatch();

  expect(recordUsage.mock.calls).toEqual([[{ screens: ['News', 'Today'] }]]);
});

test('every twentieth view sends a batch', () => {
  Array(59).fill('News').forEach(createUsageBatcher().countView);

  expect(recordUsage).toHaveBeenCalledTimes(2);
});

test('a failed batch is not sent again', async () => {
  recordUsage.mockRejectedValueOnce(new Error('Network Error'));
  const batcher = createUsageBatcher();
  batcher.countView('News');

  batcher.flushBatch();
  await Promise.resolve();
  batcher.flushBatch();

  expect(recordUsage).toHaveBeenCalledTimes(1);
});
