import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { setNow } from '@test/clock';
import { createBundle, mockBundles } from '@test/factories/liturgy';
import { createFakeServices } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';

import { listStoredDates, readDay, writeDay } from '../dayFiles';
import { useStoredDaySync } from './useStoredDaySync';

function SyncHost() {
  useStoredDaySync();
  return null;
}

async function launchWithStoredDay(bundle) {
  setNow('2027-02-03T12:00:00Z');
  const services = createFakeServices();
  await writeDay(services.files, { bundle, checkedAt: 0 });
  const { queryClient } = await renderScreen(SyncHost, { services });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return services.files;
}

test('launch purges a past day', async () => {
  const files = await launchWithStoredDay(createBundle({ date: '2027-02-02' }));

  expect(await listStoredDates(files)).toEqual([]);
});

test('reconnecting refreshes a corrected day', async () => {
  const bundles = [createBundle({ date: '2027-02-06' })];
  mockBundles(bundles);
  const files = await launchWithStoredDay(bundles[0]);
  await act(() => onlineManager.setOnline(false));
  bundles[0] = createBundle({ date: '2027-02-06', revision: '2' });

  await act(() => onlineManager.setOnline(true));

  await waitFor(async () =>
    expect((await readDay(files, '2027-02-06')).bundle.day.revision).toBe('2'),
  );
});
