import { createList } from '../apiMock';

export function createArticle(fields = {}) {
  return {
    id: 7,
    category: 'announcement',
    title: 'List biskupa',
    lead: 'Zaproszenie do lektury.',
    body: '<p>Drodzy Bracia!</p>',
    imageUrl: null,
    publishedAt: '2027-02-03T08:00:00Z',
    important: false,
    ...fields,
  };
}

export function createPage(items, nextCursor = null) {
  return { ...createList(items), nextCursor };
}

export function createEvent(fields = {}) {
  return {
    id: 4,
    type: 'retreat',
    title: 'Rekolekcje dla małżeństw',
    start: '2027-02-05T16:00:00Z',
    end: '2027-02-07T13:00:00Z',
    place: 'Olszanka',
    lat: 50.5,
    lng: 23.3,
    description: 'Trzy dni modlitwy.',
    ...fields,
  };
}
