import { screen } from '@testing-library/react-native';

import { apiMock, createList } from '@test/apiMock';
import { renderScreen } from '@test/renderScreen';

import { EventListView } from './EventListView';

test('a list without events of any type says when they will appear', async () => {
  apiMock.onGet('/events').reply(200, createList([]));

  await renderScreen(() => <EventListView controls={null} isIncluded={() => true} />);

  expect(await screen.findByText(/when the diocese announces them/)).toBeOnTheScreen();
});
