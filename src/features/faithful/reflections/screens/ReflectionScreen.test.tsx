import { screen } from '@testing-library/react-native';

import { writeDay } from '@/features/faithful/day-bundles/dayFiles';
import { apiMock } from '@test/apiMock';
import { createBundle } from '@test/factories/liturgy';
import { createFakeServices } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';

import { ReflectionScreen } from './ReflectionScreen';

async function renderOffline(reflections) {
  const services = createFakeServices();
  await writeDay(services.files, { bundle: createBundle({ reflections }), checkedAt: Date.now() });
  apiMock.onAny().networkError();
  await renderScreen(ReflectionScreen, { services, params: { date: '2027-02-03' } });
}

test('a downloaded day shows its reflection and author offline', async () => {
  await renderOffline([{ id: 1, title: 'Spojrzenie', body: 'Treść', authorName: 'Jan Lis' }]);

  expect(await screen.findByText('Spojrzenie')).toBeOnTheScreen();
  expect(screen.getByText('Jan Lis')).toBeOnTheScreen();
});

test('a day without a reflection says so', async () => {
  await renderOffline([]);

  expect(await screen.findByText('No reflection yet')).toBeOnTheScreen();
});
