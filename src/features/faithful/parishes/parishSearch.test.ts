import { createParish } from '@test/factories/parishes';

import { buildParishIndex, searchParishes } from './parishSearch';

const INDEX = buildParishIndex([
  createParish({ town: 'Tomaszów Lubelski', deanery: 'Tomaszów' }),
  createParish({ town: 'Łaszczów', deanery: 'Łaszczów', patron: 'św. Michała', type: 'shrine' }),
  createParish({ town: 'Lubycza', deanery: 'Tomaszów' }),
]);

function listTowns(filter) {
  return searchParishes(INDEX, { searchTerm: '', searchField: 'all', type: 'all', ...filter }).map(
    (parish) => parish.town,
  );
}

test('towns follow the Polish alphabet', () => {
  expect(listTowns()).toEqual(['Lubycza', 'Łaszczów', 'Tomaszów Lubelski']);
});

test.each(['LASZCZOW', 'łaszcz', 'sw. michala', 'michała łaszczów'])(
  '"%s" ignores case and diacritics',
  (searchTerm) => {
    expect(listTowns({ searchTerm })).toEqual(['Łaszczów']);
  },
);

test('a town match precedes a deanery match', () => {
  expect(listTowns({ searchTerm: 'Tomaszów' })).toEqual(['Tomaszów Lubelski', 'Lubycza']);
});

test('a search by town ignores the deanery', () => {
  expect(listTowns({ searchTerm: 'Tomaszów', searchField: 'town' })).toEqual(['Tomaszów Lubelski']);
});

test('the type filter keeps only shrines', () => {
  expect(listTowns({ type: 'shrine' })).toEqual(['Łaszczów']);
});
