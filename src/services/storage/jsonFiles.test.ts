import { createFakeFileService } from '@test/fakes/files';

import { readJson, writeJson } from './jsonFiles';

test('a written value is read back', async () => {
  const files = createFakeFileService();

  await writeJson(files, 'a.json', { time: '18:00', note: 'Różaniec', etag: undefined });

  expect(await readJson(files, 'a.json')).toEqual({ time: '18:00', note: 'Różaniec' });
});

test('a file with one changed digit reads as null', async () => {
  const files = createFakeFileService();
  await writeJson(files, 'a.json', { time: '18:00' });

  files.contents.set('a.json', files.contents.get('a.json').replace('18:00', '19:00'));

  expect(await readJson(files, 'a.json')).toBeNull();
});

test.each(['', '{"value":', '<html></html>', 'null', '[]', '{}', '{"value":{"items":7}}'])(
  'the content %p reads as null',
  async (text) => {
    const files = createFakeFileService();
    files.contents.set('a.json', text);

    expect(await readJson(files, 'a.json')).toBeNull();
  },
);
