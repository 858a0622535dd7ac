import { fireEvent, screen } from '@testing-library/react-native';

import { setNow } from '@test/clock';
import { createMass, createSchedule } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { FindMassScreen } from '../screens/FindMassScreen';

async function renderFeast({ today = '2027-01-05', isObligation = true } = {}) {
  setNow(`${today}T05:00:00Z`);
  const masses = [
    createMass({ date: '2027-01-05', time: '15:00' }),
    createMass({ date: '2027-01-05', time: '16:00' }),
    createMass({ date: '2027-01-05', time: '24:00' }),
    createMass({ date: '2027-01-06', time: '10:00' }),
  ];
  const feasts = [{ date: '2027-01-06', name: 'Objawienie Pańskie', isObligation }];
  mockParishApi({ schedule: createSchedule(masses, { startDate: today, feasts }) });
  await renderScreen(FindMassScreen, { params: { date: '2027-01-06' } });
  await screen.findByText('10:00');
}

test('the eve section lists the previous day from 16:00', async () => {
  await renderFeast();

  await fireEvent.press(screen.getByRole('radio', { name: 'Evening before' }));

  expect(screen.getAllByTestId('time').map((time) => time.children.join(''))).toEqual([
    '16:00',
    '24:00',
  ]);
});

test.each([
  ['on the holy day itself', { today: '2027-01-06' }],
  ['for a feast without an obligation', { isObligation: false }],
])('there is no eve section %s', async (_, options) => {
  await renderFeast(options);

  expect(screen.queryByText('Evening before')).toBeNull();
});
