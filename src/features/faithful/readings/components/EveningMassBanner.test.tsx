import { screen } from '@testing-library/react-native';

import { setNow } from '@test/clock';
import { createBundle, createFormulary, createSection, mockBundles } from '@test/factories/liturgy';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { ReadingsScreen } from '../screens/ReadingsScreen';

const createMass = (text, overrides) =>
  createFormulary({ sections: [createSection({ text })], ...overrides });

function renderSaturday(now) {
  setNow(now);
  mockBundles([
    createBundle({ date: '2027-02-06', formularies: [createMass('Sobotnie')] }),
    createBundle({ date: '2027-02-07', formularies: [createMass('Niedzielne')] }),
  ]);
  return renderScreen(ReadingsScreen);
}

test("Saturday evening offers Sunday's readings", async () => {
  await renderSaturday('2027-02-06T17:00:00Z');

  await pressButton("Show Sunday's readings");

  expect(await screen.findByText('Niedzielne')).toBeOnTheScreen();
});

test('Saturday morning offers no other readings', async () => {
  await renderSaturday('2027-02-06T07:00:00Z');
  await screen.findByText('Sobotnie');

  expect(screen.queryByRole('button', { name: "Show Sunday's readings" })).toBeNull();
});

test('Christmas Eve at night offers the night Mass', async () => {
  setNow('2027-12-24T22:50:00Z');
  const night = { id: 'night', massType: 'night', celebrationId: 'christmas', title: 'Pasterka' };
  const formularies = [createMass('Adwentowe'), createMass('Nocne', night)];
  mockBundles([createBundle({ date: '2027-12-24', formularies })]);
  await renderScreen(ReadingsScreen);

  await pressButton('Pasterka');

  expect(await screen.findByText('Nocne')).toBeOnTheScreen();
});
