import * as mockFileSystem from '@test/mocks/expoFileSystem';

jest.mock('expo-file-system', () => mockFileSystem);

const { contents, File } = mockFileSystem;
const CACHED_PATHS = ['liturgy/audio/a.mp3', 'clergy-documents/1/a.pdf'];

function launchFileService() {
  jest.resetModules();
  return jest.requireActual('./files').fileService;
}

beforeEach(() => contents.clear());

test.each(CACHED_PATHS)('%s is written outside the backup', async (path) => {
  await launchFileService().writeText(path, 'text');

  expect([...contents.keys()]).toEqual([`cache/${path}`]);
});

test.each(['liturgy/days/2027-02-03.json', 'saved-articles/7.json', 'queries/a.json'])(
  '%s is written where the system cannot evict it',
  async (path) => {
    await launchFileService().writeText(path, 'text');

    expect([...contents.keys()]).toEqual([`document/${path}`]);
  },
);

test.each(CACHED_PATHS)("a read finds the first release's %s, and moves it", async (path) => {
  contents.set(`document/${path}`, 'text');

  expect(await launchFileService().readText(path)).toBe('text');
  expect([...contents.keys()]).toEqual([`cache/${path}`]);
});

test('the next launch resumes a failed move', async () => {
  contents.set('document/liturgy/audio/a.mp3', 'text');
  const error = new Error('Move failed.');
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(error);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await launchFileService().readText('liturgy/audio/a.mp3');

  expect(console.warn).toHaveBeenCalledWith(error);
  expect(await launchFileService().readText('liturgy/audio/a.mp3')).toBe('text');
});
