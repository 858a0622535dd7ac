import { screen } from '@testing-library/react-native';

import { createEvent } from '@test/factories/news';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { addEventDates } from '../eventDates';
import { EventSummaryCard } from './EventSummaryCard';

test('large text states the date of a one-day event in words', async () => {
  const event = addEventDates(
    createEvent({ start: '2027-02-06T09:00:00Z', end: '2027-02-06T14:00:00Z' }),
  );
  setWindow({ fontScale: 2 });

  await renderScreen(() => <EventSummaryCard event={event} />);

  expect(screen.getByText('Saturday, 6 February, 10:00–15:00')).toBeOnTheScreen();
});
