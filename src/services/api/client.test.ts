import { apiMock, createList } from '@test/apiMock';
import { createBundle } from '@test/factories/liturgy';
import { createArticle } from '@test/factories/news';
import { createMass, createSchedule } from '@test/factories/parishes';

import { isUnreachableError } from './errors';
import { getArticle, listDayBundles, listMassOccurrences, revokeSession } from './generated';

function requestSchedule(body, status = 200) {
  apiMock.onGet('/mass-occurrences').reply(status, body);
  return listMassOccurrences({ from: '2027-02-03', to: '2027-02-10' });
}

test.each([
  ['HTML', '<html>Wi-Fi</html>'],
  ['no body', undefined],
  ['null', null],
  ['an array', []],
  ["a portal's JSON", { captive: true }],
  ['no items', createSchedule(undefined)],
  ['a null item', createSchedule([null])],
  ['an item that lacks a field', createSchedule([createMass(), createMass({ time: undefined })])],
  ['a field of another type', createSchedule([createMass({ time: 18 })])],
])('a 200 with %s counts as unreachable', async (_name, body) => {
  expect(await requestSchedule(body).catch(isUnreachableError)).toBe(true);
});

test('a 204 from a route that has a body counts as unreachable', async () => {
  expect(await requestSchedule('', 204).catch(isUnreachableError)).toBe(true);
});

test('a 200 from a route that has no body counts as unreachable', async () => {
  apiMock.onPost('/auth/logout').reply(200, { captive: true });

  expect(await revokeSession().catch(isUnreachableError)).toBe(true);
});

test('a route with a path parameter has its own shape', async () => {
  apiMock.onGet('/articles/7').reply(200, createArticle());

  expect((await getArticle(7)).data.title).toBe('List biskupa');
});

test.each([
  ['field', { language: 'la' }],
  ['enum value', { kind: 'vespers' }],
])("accepts a later server's new %s", async (_name, fields) => {
  const { data } = await requestSchedule(createSchedule([createMass(fields)]));

  expect(data.items).toMatchObject([fields]);
});

test('rejects a liturgical colour that the theme lacks', async () => {
  apiMock.onGet('/day-bundles').reply(200, createList([createBundle({ color: 'blue' })]));

  await expect(listDayBundles({ date: ['2027-02-03'] })).rejects.toThrow('/day-bundles');
});
