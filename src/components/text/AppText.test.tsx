import { render, screen } from '@testing-library/react-native';

import { updateSettings } from '@/services/settings/settingsStore';

import { AppText } from './AppText';

beforeEach(() => updateSettings({ textScale: 2 }));

test('a heading with a long word stops growing at 26 points', async () => {
  await render(<AppText variant="headline">Trójcy Przenajświętszej</AppText>);

  expect(screen.getByText('Trójcy Przenajświętszej')).toHaveStyle({ fontSize: 26 });
});

test('body text with a long word scales fully', async () => {
  await render(<AppText>Trójcy Przenajświętszej</AppText>);

  expect(screen.getByText('Trójcy Przenajświętszej')).toHaveStyle({ fontSize: 34 });
});
