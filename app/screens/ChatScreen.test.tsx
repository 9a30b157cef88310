import { act, fireEvent, screen } from '@testing-library/react-native';

import * as replyMessageModule from '../../src/components/chat/ReplyMessage';
import * as userMessageModule from '../../src/components/chat/UserMessage';
import { addTransaction } from '../../tests/support/builders';
import { createDelayedResponse, respondWithEntries, respondWithFailure } from '../../tests/support/parseResults';
import { pressButton } from '../../tests/support/pressButton';
import { openTab, renderSignedInApp, sendChatMessage } from '../../tests/support/renderApp';

async function renderChat(options = {}) {
  const parseMessage = jest.fn(respondWithEntries({}));
  const app = await renderSignedInApp({ ...options, dependencies: { functionsClient: { parseMessage } } });
  await openTab('Chat');
  await screen.findByText('Hi, I’m Qirsh!');
  return { ...app, parseMessage, composer: screen.getByTestId('chat-composer') };
}

afterEach(() => jest.restoreAllMocks());

it('renders no message row while the user types', async () => {
  const rowSpies = [jest.spyOn(userMessageModule, 'UserMessage'), jest.spyOn(replyMessageModule, 'ReplyMessage')];
  const countRenders = () => rowSpies.map((spy) => spy.mock.calls.length);
  const { composer } = await renderChat();
  await sendChatMessage('tea');
  await screen.findByTestId('entry-card');
  await screen.findByText('Ready when you are');
  const renderCounts = countRenders();

  for (const text of ['t', 'ta', 'taxi 12', '']) fireEvent.changeText(composer, text);

  expect(renderCounts).not.toContain(0);
  expect(countRenders()).toEqual(renderCounts);
});

it('sends one message on a double tap, and shows the thinking state until the reply', async () => {
  const { composer, parseMessage } = await renderChat();
  const response = createDelayedResponse(respondWithEntries({}));
  parseMessage.mockImplementation(response.respond);
  fireEvent.changeText(composer, 'tea');

  fireEvent.press(screen.getByTestId('chat-send'));
  fireEvent.press(screen.getByTestId('chat-send'));
  await screen.findByTestId('thinking-bubble');
  await act(async () => response.release());

  await screen.findByTestId('entry-card');
  expect(screen.queryByTestId('thinking-bubble')).toBeNull();
  expect(parseMessage).toHaveBeenCalledTimes(1);
  expect(composer).toHaveDisplayValue('');
});

it('refuses 1,001 characters and keeps the text', async () => {
  const { composer, parseMessage } = await renderChat();

  fireEvent.changeText(composer, 'a'.repeat(1001));
  fireEvent(composer, 'submitEditing');

  expect(await screen.findByRole('alert')).toHaveTextContent(/1001 characters/);
  expect(composer).toHaveDisplayValue('a'.repeat(1001));
  expect(parseMessage).not.toHaveBeenCalled();
});

it('keeps the text when the write fails', async () => {
  const { composer, dependencies } = await renderChat();
  dependencies.databaseFiles.failNextWrite();

  await sendChatMessage('tea 4');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wasn’t saved/);
  expect(composer).toHaveDisplayValue('tea 4');
});

it('undoes an entry from its card and restores it', async () => {
  await renderChat();
  await sendChatMessage('tea');

  await pressButton('Undo tea');
  expect(await screen.findByText('Undone · $10.00')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));

  expect(await screen.findByTestId('entry-card')).toBeOnTheScreen();
});

it.each(['timeout', 'invalidInput'])('logs the message when Retry is pressed after failure %s', async (failure) => {
  const { parseMessage } = await renderChat();
  parseMessage.mockImplementationOnce(respondWithFailure(failure));
  await sendChatMessage('tea');

  await pressButton('Retry');

  expect(await screen.findByTestId('entry-card')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('fills the composer from a frequent entry without sending it', async () => {
  const seed = (session) =>
    Promise.all([4000, 4500].map((amount) => addTransaction(session, { note: 'coffee', amount })));
  const { composer, parseMessage } = await renderChat({ seed });

  await pressButton('Coffee 4.50');

  expect(composer).toHaveDisplayValue('Spent 4.50 on Coffee');
  expect(parseMessage).not.toHaveBeenCalled();
});

it('replaces an unedited example with the next one that is tapped', async () => {
  const { composer } = await renderChat();

  fireEvent.press(screen.getByRole('button', { name: 'Got 3000 salary' }));
  fireEvent.press(screen.getByRole('button', { name: 'Spent 20 on groceries' }));

  expect(composer).toHaveDisplayValue('Spent 20 on groceries');
});
