import { createClergy } from '@test/factories/parishes';

import { buildClergyIndex, searchClergy } from './clergySearch';

const INDEX = buildClergyIndex([
  createClergy({ id: 1, name: 'ks. Adam Żak' }),
  createClergy({ id: 2, name: 'o. Zenon Łata OFM', parishTown: 'Zamość' }),
  createClergy({ id: 3, name: 'ks. dr Jan Mazur' }),
  createClergy({
    id: 4,
    name: 'bp Piotr Wrona',
    role: 'bishop',
    parishName: null,
    parishTown: null,
  }),
]);

const listIds = (searchTerm) => searchClergy(INDEX, searchTerm).map((person) => person.id);

test('bishops come first, then priests by surname', () => {
  expect(listIds('')).toEqual([4, 2, 3, 1]);
});

test.each(['LATA', 'zamosc'])('"%s" matches a name or a parish', (searchTerm) => {
  expect(listIds(searchTerm)).toEqual([2]);
});
