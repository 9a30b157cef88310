import { act, screen } from '@testing-library/react-native';

import { createDelayedResponse, respondWithEntries, respondWithFailure } from '../../../tests/support/parseResults';
import { pressButton } from '../../../tests/support/pressButton';
import { openTab, renderSignedInApp, sendChatMessage } from '../../../tests/support/renderApp';
import * as textModule from '../ui/Text';

async function renderChat(parseMessage) {
  const app = await renderSignedInApp({ dependencies: { functionsClient: { parseMessage } } });
  await openTab('Chat');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('does not render Pending between the commit of a reply and the reload of the history', async () => {
  const response = createDelayedResponse(respondWithEntries({}));
  await renderChat(response.respond);
  await sendChatMessage('tea');
  await screen.findByText('tea');
  const textSpy = jest.spyOn(textModule, 'Text');

  // `act` would batch away the intermediate render.
  response.release();
  await screen.findByTestId('entry-card');

  const renderedTexts = textSpy.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toContain('Tea');
  expect(renderedTexts).not.toContain('Pending');
});

it('shows Pending when a timed-out message is retried offline', async () => {
  const { dependencies } = await renderChat(respondWithFailure('timeout'));
  await sendChatMessage('tea');
  await screen.findByRole('button', { name: 'Retry' });
  act(() => dependencies.isOnline.setValue(false));

  await pressButton('Retry');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});
