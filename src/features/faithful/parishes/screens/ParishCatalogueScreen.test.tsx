import { fireEvent, screen } from '@testing-library/react-native';

import { mockParishApi } from '@test/factories/parishesApi';
import { createFakeServices } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { ParishCatalogueScreen } from './ParishCatalogueScreen';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => mockParishApi());

test('a row opens the parish', async () => {
  const { onNavigate } = await renderScreen(ParishCatalogueScreen);

  await pressButton(/Jadwigi/);

  expect(onNavigate).toHaveBeenCalledWith('ParishDetail', { parishId: 1 });
});

test('in pick mode, a row becomes My Parish and the screen closes', async () => {
  const { onNavigate } = await renderScreen(ParishCatalogueScreen, { params: { mode: 'pick' } });

  await pressButton(/Jadwigi/);

  expect(screen.getByText('Tomaszów Lubelski · My Parish')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
});

test('a pin shows its parish under the map', async () => {
  await renderScreen(ParishCatalogueScreen);
  await pressButton('Map');

  await pressButton('Parafia św. Jadwigi');

  expect(screen.getByText('Tomaszów deanery')).toBeOnTheScreen();
});

test('the map says why it is missing without a token', async () => {
  const services = {
    ...createFakeServices(),
    MapView: (props) => props.renderFailure('missingToken'),
  };
  await renderScreen(ParishCatalogueScreen, { services });

  await pressButton('Map');

  expect(await screen.findByText(/Maps are not set up/)).toBeOnTheScreen();
});

test('on a narrow phone, one chip chooses the search field', async () => {
  setWindow({ width: 320 });
  await renderScreen(ParishCatalogueScreen);
  await screen.findByText('Parafia św. Jadwigi');
  await fireEvent.changeText(screen.getByLabelText('Town, patron or deanery'), 'Jadwigi');

  await pressButton('Search: any');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Town' }));

  expect(await screen.findByText('Search: town')).toBeOnTheScreen();
  expect(screen.getByText('No parishes found')).toBeOnTheScreen();
});
