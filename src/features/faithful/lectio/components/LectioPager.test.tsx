import { act, screen } from '@testing-library/react-native';

import { createBundle } from '@test/factories/liturgy';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { LectioPager } from './LectioPager';
import { StepContent } from './StepContent';

jest.mock('./StepContent', () => ({
  StepContent: jest.fn(jest.requireActual('./StepContent').StepContent),
}));

test("a tick of the silence timer does not re-render the step's text", async () => {
  await renderScreen(() => <LectioPager bundle={createBundle()} initialStep="silence" />);
  await pressButton('Start');
  await act(() => jest.advanceTimersByTime(1000));
  StepContent.mockClear();

  await act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByText(/^4:2\d$/)).toBeOnTheScreen();
  expect(StepContent).not.toHaveBeenCalled();
});
