import { waitForMicrotasks } from '../../../tests/support/testChat';
import { openTestSession, restartSession } from '../../../tests/support/testSession';
import { createTestVoice, openTestVoice } from '../../../tests/support/testVoice';
import { createBackup } from '../backup/createBackup';

const RETRY = { type: 'retry' };
const TRANSCRIBED = { isOk: true, response: { text: 'taxi 30' } };
const CLIPS_KEY = 'qirsh.user.test-user.clips';
const OTHER_USER = { uid: 'other-user', email: 'other@qirsh.test' };

async function restartVoice({ session }) {
  return openTestVoice(await restartSession(session));
}

async function createVoiceWithUnsentClip() {
  const voice = await createTestVoice();
  voice.failNextUpload();
  await voice.recordClip('taxi 30');
  return voice;
}

describe('a restart', () => {
  it.each([
    [
      'during the upload',
      (voice) => {
        voice.delayNextUpload();
        return voice.recordClip('taxi 30');
      },
    ],
    [
      'after a failed upload',
      (voice) => {
        voice.failNextUpload();
        return voice.recordClip('taxi 30');
      },
    ],
    [
      'after an interrupted recording',
      async (voice) => {
        await voice.startRecording('taxi 30');
        await voice.dispatchEvent({ type: 'end', reason: 'interrupt' });
      },
    ],
    [
      'between the transcript and its commit',
      (voice) => {
        voice.dependencies.databaseFiles.failNextWrite();
        return voice.recordClip('taxi 30');
      },
    ],
  ])('%s offers the clip, and Send logs it once', async (_stopPoint, runUntilStop) => {
    const voice = await createTestVoice();
    await runUntilStop(voice);

    const restartedVoice = await restartVoice(voice);
    expect(restartedVoice.getClipQueue()).toMatchObject([{ unsentReason: 'restored', clip: { durationMs: 3000 } }]);
    await restartedVoice.dispatchEvent(RETRY);

    expect(await restartedVoice.listEntries()).toEqual(['taxi 30']);
  });

  it("between the transcript's commit and the clip's removal removes the clip without offering it", async () => {
    const voice = await createTestVoice();
    const { storage } = voice.dependencies;
    jest.spyOn(storage, 'removeItem').mockReturnValueOnce(new Promise(() => {}));
    await voice.recordClip('taxi 30');
    expect(storage.values.has(CLIPS_KEY)).toBe(true);

    const restartedVoice = await restartVoice(voice);

    expect([restartedVoice.getClipQueue(), storage.values.has(CLIPS_KEY)]).toEqual([[], false]);
  });

  it('after a discard offers nothing', async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.dispatchEvent({ type: 'discard' });

    expect((await restartVoice(voice)).getClipQueue()).toEqual([]);
  });

  it('keeps the clips in the order spoken', async () => {
    const voice = await createVoiceWithUnsentClip();
    await voice.recordClip('make that 35');
    const restartedVoice = await restartVoice(voice);

    await restartedVoice.dispatchEvent(RETRY);
    await restartedVoice.dispatchEvent(RETRY);

    expect(await restartedVoice.listEntries()).toEqual(['taxi 35']);
  });

  it('keeps the instant and the time zone of the recording', async () => {
    const voice = await createVoiceWithUnsentClip();
    const { clock } = voice.dependencies;
    const nowIso = clock.getNow().toISOString();
    clock.setNow('2027-04-05T08:00:00+09:00');
    clock.setTimeZone('Asia/Tokyo');

    await (await restartVoice(voice)).dispatchEvent(RETRY);

    expect(voice.parseMessage.mock.calls[0][0]).toMatchObject({ nowIso, tz: 'Asia/Riyadh' });
  });
});

describe('a second controller of the same session', () => {
  it('offers the clip that was being recorded when the first was deactivated', async () => {
    const voice = await createTestVoice();
    await voice.startRecording('taxi 30');
    voice.deactivateVoice();
    await waitForMicrotasks();

    expect((await openTestVoice(voice.session)).getClipQueue()).toHaveLength(1);
  });

  it('logs a clip once when both controllers submit it', async () => {
    const voice = await createTestVoice();
    const finishUpload = voice.delayNextUpload();
    await voice.recordClip('taxi 30');
    const secondVoice = await openTestVoice(voice.session);
    await finishUpload(TRANSCRIBED);

    await secondVoice.dispatchEvent(RETRY);

    expect([await voice.listEntries(), secondVoice.getClipQueue()]).toEqual([['taxi 30'], []]);
  });
});

describe('an account switch during transcribe', () => {
  /** The response arrives after the switch, as if the abort had come too late. */
  async function switchAccountDuringUpload() {
    const voice = await createTestVoice();
    const finishUpload = voice.delayNextUpload();
    await voice.recordClip('taxi 30');
    await voice.session.close();
    const otherVoice = await openTestVoice(await openTestSession(voice.dependencies, { user: OTHER_USER }));
    await finishUpload(TRANSCRIBED);
    return { voice, otherVoice };
  }

  it("aborts the request, which carries the first user's uid", async () => {
    const { voice } = await switchAccountDuringUpload();

    const [[, { uid, signal }]] = voice.transcribe.mock.calls;
    expect([uid, signal.aborted]).toEqual(['test-user', true]);
  });

  it('gives the second user no clip and no message', async () => {
    const { otherVoice } = await switchAccountDuringUpload();

    expect([otherVoice.getClipQueue(), await otherVoice.listRows()]).toEqual([[], []]);
  });

  it('logs the clip once when the first user returns and sends it', async () => {
    const { voice } = await switchAccountDuringUpload();
    const returnedVoice = await restartVoice(voice);

    await returnedVoice.dispatchEvent(RETRY);

    expect(await returnedVoice.listEntries()).toEqual(['taxi 30']);
  });
});

describe('storage', () => {
  it('starts the upload only after the write has ended', async () => {
    const voice = await createTestVoice();
    jest.spyOn(voice.dependencies.storage, 'setItem').mockReturnValueOnce(new Promise(() => {}));

    await voice.recordClip('taxi 30');

    expect(voice.transcribe).not.toHaveBeenCalled();
  });

  it('uploads and logs a clip that cannot be stored', async () => {
    const voice = await createTestVoice();
    jest.spyOn(voice.dependencies.storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

    await voice.recordClip('taxi 30');

    expect(await voice.listEntries()).toEqual(['taxi 30']);
  });

  it.each([
    ['is logged', 'taxi 30'],
    ['is silent', ' '],
  ])('holds no audio after a clip that %s', async (_outcome, text) => {
    const voice = await createTestVoice();

    await voice.recordClip(text);

    expect(voice.dependencies.storage.values.has(CLIPS_KEY)).toBe(false);
  });

  it('still records when the stored value is invalid', async () => {
    const voice = await createTestVoice();
    await voice.dependencies.storage.setItem(CLIPS_KEY, '[{"id":');
    const restartedVoice = await restartVoice(voice);

    await restartedVoice.recordClip('taxi 30');

    expect(await restartedVoice.listEntries()).toEqual(['taxi 30']);
  });

  it('keeps the stored clips when a new clip follows a failed read', async () => {
    const voice = await createVoiceWithUnsentClip();
    const session = await restartSession(voice.session);
    jest.spyOn(voice.dependencies.storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
    const unreadVoice = await openTestVoice(session);

    await unreadVoice.recordClip('tea 2');

    expect((await restartVoice(unreadVoice)).getClipQueue()).toMatchObject([{ clip: { audio: 'taxi 30' } }]);
  });

  it('leaves a stored clip out of the backup', async () => {
    const voice = await createVoiceWithUnsentClip();

    expect(await createBackup(voice.session)).not.toContain('taxi 30');
  });
});
