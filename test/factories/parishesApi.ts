import { apiMock, createList } from '../apiMock';
import { createParish, createSchedule } from './parishes';

export function mockParishApi({
  parishes = [createParish()],
  masses = [],
  schedule = createSchedule(masses),
  streams = [],
  intentions = [],
  announcements = [],
  clergy = [],
} = {}) {
  apiMock.onGet('/mass-occurrences').reply(200, schedule);
  for (const [name, items] of Object.entries({
    parishes,
    streams,
    intentions,
    announcements,
    clergy,
  })) {
    apiMock.onGet(`/${name}`).reply(200, createList(items));
  }
}
