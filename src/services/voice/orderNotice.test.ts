import { createTestVoice } from '../../../tests/support/testVoice';

const RETRY = { type: 'retry' };
const DISCARD = { type: 'discard' };
const UNSENT_NOTICE = 'Your last voice note isn’t logged yet.';

const createTranscript = (text) => ({ isOk: true, response: { text } });

async function createVoiceWithRent() {
  const voice = await createTestVoice();
  await voice.typeMessage('rent 900');
  return voice;
}

async function createVoiceWithUnsentClip(text = 'taxi 30') {
  const voice = await createVoiceWithRent();
  voice.failNextUpload();
  await voice.recordClip(text);
  return voice;
}

describe('a spoken correction', () => {
  it('changes the entry typed before it', async () => {
    const voice = await createVoiceWithRent();

    await voice.recordClip('make that 950');

    expect(await voice.listEntries()).toEqual(['rent 950']);
  });

  it('waits for the unsent clip before it, and changes that entry', async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.recordClip('make that 35');

    await voice.dispatchEvent(RETRY);

    expect(await voice.listEntries()).toEqual(['rent 900', 'taxi 35']);
  });

  it('changes nothing when the clip before it is discarded', async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.recordClip('make that 35');

    await voice.dispatchEvent(DISCARD);

    expect(await voice.listEntries()).toEqual(['rent 900']);
  });

  it('changes nothing when the clip before it is rejected during its recording', async () => {
    const voice = await createVoiceWithRent();
    const finishUpload = voice.delayNextUpload();
    await voice.recordClip('taxi 30');
    await voice.startRecording('make that 35');

    await finishUpload({ isOk: false, failure: 'invalidInput' });
    await voice.dispatchEvent({ type: 'end', reason: 'release' });

    expect(await voice.listEntries()).toEqual(['rent 900']);
  });

  it('does not change an entry typed after it was spoken', async () => {
    const voice = await createVoiceWithUnsentClip('make that 950');
    await voice.typeMessage('coffee 4');

    await voice.dispatchEvent(RETRY);

    expect(await voice.listEntries()).toEqual(['rent 900', 'coffee 4']);
  });

  it("does not change the previous clip's entry when a message was typed between the two", async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.typeMessage('coffee 4');
    await voice.recordClip('make that 5');

    await voice.dispatchEvent(RETRY);

    expect(await voice.listEntries()).toEqual(['rent 900', 'coffee 4', 'taxi 30']);
  });

  it("changes the previous clip's entry when a message was typed after both", async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.recordClip('make that 35');
    await voice.typeMessage('coffee 4');

    await voice.dispatchEvent(RETRY);

    expect(await voice.listEntries()).toEqual(['rent 900', 'coffee 4', 'taxi 35']);
  });
});

describe.each(['make that 35', 'undo'])('the typed message "%s"', (text) => {
  it('changes no older entry while a clip uploads', async () => {
    const voice = await createVoiceWithRent();
    const finishUpload = voice.delayNextUpload();
    await voice.recordClip('taxi 30');

    await voice.typeMessage(text);
    await finishUpload(createTranscript('taxi 30'));

    expect(await voice.listEntries()).toEqual(['rent 900', 'taxi 30']);
  });

  it('changes no older entry while a clip is unsent', async () => {
    const voice = await createVoiceWithUnsentClip();

    await voice.typeMessage(text);

    expect(await voice.listEntries()).toEqual(['rent 900']);
  });

  it('changes no older entry when it is parsed after the clip was discarded', async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.queueOffline(text);
    await voice.dispatchEvent(DISCARD);

    await voice.queue.flush();

    expect(await voice.listEntries()).toEqual(['rent 900']);
  });

  it('changes no older entry when the unsent clip could not be stored', async () => {
    const voice = await createVoiceWithRent();
    jest.spyOn(voice.dependencies.storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));
    voice.failNextUpload();
    await voice.recordClip('taxi 30');

    await voice.typeMessage(text);

    expect(await voice.listEntries()).toEqual(['rent 900']);
  });

  it('changes no older entry whose reply arrived after the notice', async () => {
    const voice = await createTestVoice();
    await voice.queueOffline('rent 900');
    voice.failNextUpload();
    await voice.recordClip('taxi 30');
    await voice.typeMessage('hello');

    await voice.typeMessage(text);

    expect(await voice.listEntries()).toEqual(['rent 900']);
  });

  it("does not change the first clip's entry while the second is unsent", async () => {
    const voice = await createVoiceWithRent();
    const finishUpload = voice.delayNextUpload();
    await voice.recordClip('taxi 30');
    await voice.recordClip('tea 2');
    await voice.typeMessage('hello');
    voice.failNextUpload();
    await finishUpload(createTranscript('taxi 30'));

    await voice.typeMessage(text);

    expect(await voice.listEntries()).toEqual(['rent 900', 'taxi 30']);
  });
});

describe('a typed correction', () => {
  it('changes an entry typed after the unsent clip', async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.typeMessage('coffee 4');

    await voice.typeMessage('make that 5');

    expect(await voice.listEntries()).toEqual(['rent 900', 'coffee 5']);
  });

  it("changes the clip's entry once the clip is logged", async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.dispatchEvent(RETRY);

    await voice.typeMessage('make that 35');

    expect(await voice.listEntries()).toEqual(['rent 900', 'taxi 35']);
  });
});

it('adds one notice for several messages typed after an unsent clip', async () => {
  const voice = await createVoiceWithUnsentClip();

  await voice.typeMessage('coffee 4');
  await voice.typeMessage('tea 2');

  expect((await voice.listRows()).filter(({ message }) => message.text === UNSENT_NOTICE)).toHaveLength(1);
});

describe('a question whose spoken answer is unsent', () => {
  async function createVoiceWithUnsentAnswer() {
    const voice = await createVoiceWithRent();
    await voice.typeMessage('bought a charger');
    voice.failNextUpload();
    await voice.recordClip('45');
    return voice;
  }

  it('is answered by a typed message', async () => {
    const voice = await createVoiceWithUnsentAnswer();

    await voice.typeMessage('45');

    expect(await voice.listEntries()).toEqual(['rent 900', 'charger 45']);
  });

  it('is answered by a second clip after the first is discarded', async () => {
    const voice = await createVoiceWithUnsentAnswer();
    await voice.recordClip('46');

    await voice.dispatchEvent(DISCARD);

    expect(await voice.listEntries()).toEqual(['rent 900', 'charger 46']);
  });

  it('keeps a typed undo from the entry before it', async () => {
    const voice = await createVoiceWithUnsentAnswer();

    await voice.typeMessage('undo');

    expect(await voice.listEntries()).toEqual(['rent 900']);
  });
});
