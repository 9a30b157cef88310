import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { chatMessages } from '../../db/schema/chat';
import { transactions } from '../../db/schema/transactions';
import { SAMPLE_TRANSCRIPTS } from '../../dev/functions/sampleTranscripts';
import { getTranslator } from '../../src/locales/i18n';
import { pressMicrophone, releaseMicrophone, slideMicrophone } from '../support/microphoneGesture';
import { pressButton } from '../support/pressButton';
import { openTab, renderSignedInApp, sendChatMessage } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };

async function openChat({ language = 'en', fileName = 'english.m4a', ...settings } = {}) {
  const app = await renderSignedInApp({ settings: { language, voiceLang: language, ...settings } });
  const { recorder, functionsClient } = app.dependencies;
  const t = getTranslator(language);
  recorder.audio = readFileSync(`tests/fixtures/audio/${fileName}`, 'base64');
  await openTab(t('common.tabs.Chat'));
  await screen.findByRole('button', { name: t('voice.record') });

  return {
    ...app.dependencies,
    t,
    restart: app.restart,
    transcribe: jest.spyOn(functionsClient, 'transcribe'),
    listTransactions: () => app.read((executor) => executor.select().from(transactions)),
    listMessages: () => app.read((executor) => executor.select().from(chatMessages)),
    findEntryCard: () => screen.findByTestId('entry-card'),
    async record(durationMs = 3000) {
      await pressMicrophone();
      recorder.advanceTime(durationMs);
      await releaseMicrophone();
    },
  };
}

/** React creates a new props object whenever it re-renders an element. */
function listAncestorProps(element) {
  return element === null ? [] : [element.props, ...listAncestorProps(element.parent)];
}

describe.each(['en', 'ar'])('in language=%s', (language) => {
  it('check 5: a hold of 35 s stops at 30 s, and the clip is transcribed and logged once', async () => {
    const chat = await openChat({ language, fileName: 'speech-30s.m4a' });

    await pressMicrophone();
    chat.recorder.advanceTime(29_000);
    await screen.findByText('0:29');
    chat.recorder.advanceTime(1000);
    await chat.findEntryCard();
    expect(chat.recorder.isRecording).toBe(false);
    chat.recorder.advanceTime(5000);
    await releaseMicrophone();

    expect(screen.getByText(new RegExp(`^(${SAMPLE_TRANSCRIPTS[language].join('|')})$`))).toBeOnTheScreen();
    expect(screen.getByText('0:30', HIDDEN)).toBeOnTheScreen();
    expect(chat.transcribe).toHaveBeenCalledTimes(1);
    expect(await chat.listTransactions()).toMatchObject([{ type: 'expense', source: 'voice' }]);
  });

  it('check 6: with spoken replies off, a voice entry gets a text reply and no audio', async () => {
    const chat = await openChat({ language, spokenReplies: false });

    await chat.record();
    await chat.findEntryCard();

    const reply = (await chat.listMessages()).find(({ role }) => role === 'assistant');
    expect(reply.language).toBe(language);
    expect(screen.getByText(reply.text)).toBeOnTheScreen();
    expect(chat.speaker.utterances).toEqual([]);
  });

  it('cancels on a slide towards the text field, and not on a slide away from it', async () => {
    const chat = await openChat({ language });
    const cancelTranslation = language === 'ar' ? 120 : -120;
    await pressMicrophone();
    chat.recorder.advanceTime(3000);

    await slideMicrophone(-cancelTranslation);
    expect(chat.recorder.isRecording).toBe(true);
    await slideMicrophone(cancelTranslation);
    expect(chat.recorder.isRecording).toBe(false);
    await releaseMicrophone();

    expect(chat.transcribe).not.toHaveBeenCalled();
  });
});

it('for an empty file after a hold of 3 s, uploads and logs nothing, asks to retry and leaves the orb idle', async () => {
  const chat = await openChat();
  chat.recorder.audio = '';

  await chat.record(3000);

  expect(await screen.findByText(/Please say it again/)).toBeOnTheScreen();
  expect(screen.getByTestId('orb-idle', HIDDEN)).toBeOnTheScreen();
  expect(chat.transcribe).not.toHaveBeenCalled();
  expect(await chat.listTransactions()).toEqual([]);
});

it("speaks the reply in the message's language until the header toggle is pressed", async () => {
  const chat = await openChat({ language: 'en', voiceLang: 'ar' });
  await chat.record();
  await screen.findByTestId('orb-speaking', HIDDEN);
  expect(chat.speaker.utterances).toMatchObject([{ language: 'ar' }]);

  fireEvent.press(screen.getByRole('button', { name: 'Turn off spoken replies' }));

  expect(chat.speaker.isSpeaking).toBe(false);
  expect(await screen.findByRole('button', { name: 'Turn on spoken replies' })).toBeOnTheScreen();
});

it('logs the same clip on Retry after a failed upload', async () => {
  const chat = await openChat();
  chat.transcribe.mockResolvedValueOnce({ isOk: false, failure: 'unreachable' });
  await chat.record();

  await pressButton('Retry');
  await chat.findEntryCard();

  expect(chat.recorder.startCount).toBe(1);
  expect(await chat.listTransactions()).toHaveLength(1);
});

it('offers a clip whose upload a restart interrupted, and logs it on Send', async () => {
  const chat = await openChat();
  chat.transcribe.mockReturnValueOnce(new Promise(() => {}));
  await chat.record();
  await waitFor(() => expect(chat.transcribe).toHaveBeenCalled());

  await chat.restart();
  await openTab('Chat');
  await screen.findByText('I still have your 1 Apr voice note (0:03). Shall I send it?');
  await pressButton('Send it');
  await chat.findEntryCard();

  expect(await chat.listTransactions()).toMatchObject([{ source: 'voice' }]);
});

it('says that a newer clip waits behind an unsent one', async () => {
  const chat = await openChat();
  chat.transcribe.mockResolvedValueOnce({ isOk: false, failure: 'unreachable' });
  await chat.record();
  await screen.findByRole('button', { name: 'Retry' });

  await chat.record();

  expect(await screen.findByText('1 newer note waits behind it.')).toBeOnTheScreen();
});

it('shows one card for each purchase in a note', async () => {
  const chat = await openChat();
  chat.transcribe.mockResolvedValueOnce({ isOk: true, response: { text: 'Coffee for four and a taxi for twelve.' } });

  await chat.record();

  await waitFor(() => expect(screen.getAllByTestId('entry-card')).toHaveLength(2));
});

it('keeps the transcript pending when parsing fails, and logs it later without a second upload', async () => {
  const chat = await openChat();
  jest.spyOn(chat.functionsClient, 'parseMessage').mockResolvedValueOnce({ isOk: false, failure: 'unreachable' });
  await chat.record();
  await screen.findByText(/Pending/i);

  act(() => chat.isOnline.setValue(false));
  act(() => chat.isOnline.setValue(true));
  await chat.findEntryCard();

  expect(chat.transcribe).toHaveBeenCalledTimes(1);
  expect(await chat.listTransactions()).toMatchObject([{ source: 'voice' }]);
});

it('keeps the clip, and offers to send it, after the user leaves the tab while recording', async () => {
  const chat = await openChat();
  await pressMicrophone();
  chat.recorder.advanceTime(3000);

  await openTab('Groups');
  expect(chat.recorder.isRecording).toBe(false);
  await openTab('Chat');

  expect(await screen.findByRole('button', { name: 'Send it' })).toBeOnTheScreen();
});

it('starts with one screen reader activation and sends with a second', async () => {
  const chat = await openChat();

  await act(async () => fireEvent(screen.getByRole('button', { name: 'Record a voice note' }), 'accessibilityTap'));
  chat.recorder.advanceTime(3000);
  fireEvent(screen.getByRole('button', { name: 'Stop and send' }), 'accessibilityAction');

  expect(await chat.findEntryCard()).toBeOnTheScreen();
});

it('links to the system settings when the permission is denied', async () => {
  const chat = await openChat();
  chat.recorder.permission = 'denied';
  await chat.record();

  await pressButton('Open Settings');

  expect(chat.device.openSettings).toHaveBeenCalledTimes(1);
});

it('re-renders no message row while the recording timer runs', async () => {
  const chat = await openChat();
  await sendChatMessage('coffee 4');
  await chat.findEntryCard();
  await pressMicrophone();
  chat.recorder.advanceTime(1000);
  await screen.findByText('0:01');
  const listRowProps = () => ['coffee 4', 'Undo'].flatMap((text) => listAncestorProps(screen.getByText(text, HIDDEN)));
  const propsBefore = listRowProps();

  chat.recorder.advanceTime(4000);
  await screen.findByText('0:05');

  expect(listRowProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0);
});

it('discards one of two unsent clips on a double tap', async () => {
  const chat = await openChat();
  chat.transcribe.mockResolvedValue({ isOk: false, failure: 'timeout' });
  await chat.record();
  await screen.findByRole('button', { name: 'Discard' });
  await chat.record();
  await screen.findByText(chat.t('voice.laterClipCount', { count: 1 }));
  jest.spyOn(performance, 'now').mockReturnValue(0);

  await pressButton('Discard');
  await pressButton('Discard');
  performance.now.mockRestore();

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
