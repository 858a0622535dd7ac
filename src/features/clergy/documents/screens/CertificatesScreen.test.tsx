import { act, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/services/session/sessionStore';
import { apiMock, createList } from '@test/apiMock';
import { mockPanelApi, setSession } from '@test/factories/clergyPanel';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { CertificatesScreen } from './CertificatesScreen';

beforeEach(() => {
  setSession();
  mockPanelApi();
});

test('downloads a certificate with the token', async () => {
  const { services } = await renderScreen(CertificatesScreen);

  await pressButton(/Celebret/);

  expect(services.files.downloadFile).toHaveBeenCalledWith(
    'https://api.test/certificates/1/file',
    expect.any(String),
    { headers: { Authorization: 'Bearer session-token' } },
  );
});

test('shares the file under a readable name', async () => {
  const { services } = await renderScreen(CertificatesScreen);

  await pressButton(/Celebret/);

  await waitFor(() =>
    expect(services.sharing.sharePdf).toHaveBeenCalledWith(
      expect.stringMatching(/\/celebret\.pdf$/),
      'Celebret',
    ),
  );
});

test.each(['https://api.test.example.org/a.pdf', '//example.org/a.pdf'])(
  'sends no token to %s',
  async (fileUrl) => {
    apiMock
      .onGet('/certificates')
      .reply(200, createList([{ id: 1, title: 'Celebret', issuedAt: '2027-01-04', fileUrl }]));
    const { services } = await renderScreen(CertificatesScreen);

    await pressButton(/Celebret/);

    await screen.findByText('Could not download the file. Try again.');
    expect(services.files.downloadFile).not.toHaveBeenCalled();
  },
);

test('a download that fails because of a revoked token ends the session', async () => {
  apiMock.onGet('/me').reply(401);
  const { services } = await renderScreen(CertificatesScreen);
  services.files.downloadFile.mockRejectedValue(new Error('Unable to download.'));

  await pressButton(/Celebret/);

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
});

test('a download that outlasts the session is deleted unopened', async () => {
  const download = Promise.withResolvers();
  const { services } = await renderScreen(CertificatesScreen);
  services.files.downloadFile.mockReturnValue(download.promise);
  await pressButton(/Celebret/);

  useSessionStore.setState({ session: null });
  await act(() => download.resolve());

  expect(services.files.deleteFile).toHaveBeenCalledTimes(1);
  expect(services.sharing.sharePdf).not.toHaveBeenCalled();
});
