import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppText, QueryList } from '@/components';
import { listParishes } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';
import { apiMock, createList } from '@test/apiMock';
import { createParish } from '@test/factories/parishes';
import { renderScreen } from '@test/renderScreen';

function TownList() {
  const query = useQuery(createPublicQuery(['parishes'], listParishes));
  return (
    <QueryList
      query={query}
      items={query.data?.items}
      getKey={(parish) => parish.id}
      renderItem={(parish) => <AppText>{parish.town}</AppText>}
      empty={{ title: 'No towns' }}
    />
  );
}

async function createServicesWithCachedList() {
  apiMock
    .onGet('/parishes')
    .reply(200, createList([createParish({ town: 'Narol' })]), { etag: '"1"' });
  const { services, unmount } = await renderScreen(TownList);
  await waitFor(() => expect(services.files.contents.size).toBe(1));
  await unmount();
  apiMock.reset();
  return services;
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/parishes').reply(() => new Promise(() => {}));
  await renderScreen(TownList);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state for an empty list', async () => {
  apiMock.onGet('/parishes').reply(200, createList([]));
  await renderScreen(TownList);

  expect(await screen.findByText('No towns')).toBeOnTheScreen();
});

test('Retry loads the list after a timeout', async () => {
  apiMock
    .onGet('/parishes')
    .timeoutOnce()
    .onGet('/parishes')
    .reply(200, createList([createParish({ town: 'Narol' })]));
  await renderScreen(TownList);
  await screen.findByText('No connection');

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Narol')).toBeOnTheScreen();
});

test.each([
  ['a 500', 500, {}],
  ["a captive portal's page", 200, '<html>Log in</html>'],
  ["a proxy's JSON", 200, { items: [{}] }],
])('keeps the cached list with its stamp after %s', async (_, status, body) => {
  const services = await createServicesWithCachedList();
  apiMock.onGet('/parishes').reply(status, body);

  await renderScreen(TownList, { services });

  expect(await screen.findByText(/^Last updated:/)).toBeOnTheScreen();
  expect(screen.getByText('Narol')).toBeOnTheScreen();
});

test('revalidates a cached list with its ETag', async () => {
  const services = await createServicesWithCachedList();
  apiMock.onGet('/parishes').reply(304);

  await renderScreen(TownList, { services });

  await waitFor(() => expect(apiMock.history.get[0]?.headers['If-None-Match']).toBe('"1"'));
  expect(await screen.findByText('Narol')).toBeOnTheScreen();
});

test('ignores a corrupt cache file', async () => {
  const services = await createServicesWithCachedList();
  for (const path of services.files.contents.keys()) services.files.contents.set(path, '{"sta');
  apiMock.onGet('/parishes').reply(200, createList([createParish({ town: 'Susiec' })]));

  await renderScreen(TownList, { services });

  expect(await screen.findByText('Susiec')).toBeOnTheScreen();
});

test('ignores a cache file that is valid JSON of the wrong shape', async () => {
  const services = await createServicesWithCachedList();
  const { contents } = services.files;
  contents.forEach((text, path) => contents.set(path, text.replace('"Narol"', '{}')));
  apiMock.onGet('/parishes').networkError();

  await renderScreen(TownList, { services });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('asks for the next page before the end is on screen', async () => {
  const onEndReached = jest.fn();
  const query = { data: ['Narol'], dataUpdatedAt: Date.now(), error: null, refetch: jest.fn() };
  await renderScreen(() => (
    <QueryList
      query={query}
      items={query.data}
      getKey={(town) => town}
      renderItem={(town) => <AppText>{town}</AppText>}
      empty={{ title: 'No towns' }}
      onEndReached={onEndReached}
    />
  ));
  const [list] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  await fireEvent(list, 'contentSizeChange', 390, 3000);

  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { y: 1900 },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });

  expect(onEndReached).toHaveBeenCalledTimes(1);
});
