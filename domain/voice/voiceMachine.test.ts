import fc from 'fast-check';

import { applyVoiceEvent } from './voiceMachine';
import { getVoicePhase, INITIAL_VOICE_STATE, MAX_QUEUED_CLIPS } from './voiceState';

const CLIP = { id: 'first', audio: 'Y2xpcA==', durationMs: 3000, recordedAt: '2027-04-01T09:00:00.000Z' };
const SECOND_CLIP = { ...CLIP, id: 'second', audio: 'c2Vjb25k' };

const PRESS = { type: 'press', inputMode: 'hold', isOnline: true };
const RELEASE = { type: 'end', reason: 'release' };
const CANCEL = { type: 'end', reason: 'cancel' };
const INTERRUPT = { type: 'end', reason: 'interrupt' };
const GRANTED = { type: 'permissionChecked', permission: 'granted' };
const REQUESTABLE = { type: 'permissionChecked', permission: 'requestable' };
const STARTED = { type: 'recorderStarted' };
const REPLY = { type: 'replyReceived', text: 'Logged.', language: 'en' };
const ENQUEUED = { type: 'clipSubmitted', result: { status: 'enqueued' } };
const UPLOAD_FAILED = { type: 'clipSubmitted', result: { status: 'unsent', reason: 'noConnection', clip: CLIP } };
const RETRY = { type: 'retry' };
const DISCARD = { type: 'discard' };
const RECORDING = [PRESS, GRANTED, STARTED];
const SPEAKING = [REPLY, { type: 'speechStarted' }];

const createPollEvent = (durationMs, isRecording = true) => ({
  type: 'recorderPolled',
  status: { isRecording, durationMs, level: 0.5 },
});
const createStopEvent = (changes = {}) => ({ type: 'recorderStopped', clip: { ...CLIP, ...changes } });
const SENDING = [...RECORDING, RELEASE, createStopEvent()];
const SENDING_SECOND = [...RECORDING, RELEASE, createStopEvent(SECOND_CLIP)];

function applyEvents(...events) {
  let state = INITIAL_VOICE_STATE;
  const effects = [];
  for (const event of events) {
    const transition = applyVoiceEvent(state, event);
    state = transition.state;
    effects.push(...transition.effects);
  }
  return {
    state,
    phase: getVoicePhase(state),
    effectTypes: effects.map(({ type }) => type),
    submittedClips: effects.filter(({ type }) => type === 'submitClip').map(({ clip }) => clip),
  };
}

describe('recording', () => {
  it('listens while the button is held', () => {
    expect(applyEvents(...RECORDING).phase).toBe('listening');
  });

  it('submits the clip on release', () => {
    expect(applyEvents(...SENDING)).toMatchObject({ phase: 'thinking', submittedClips: [CLIP] });
  });

  it('plays a haptic before the recorder starts', () => {
    expect(applyEvents(PRESS, GRANTED).effectTypes).toEqual(['checkPermission', 'playHaptic', 'startRecorder']);
  });

  it('keeps recording at 29,999 ms', () => {
    expect(applyEvents(...RECORDING, createPollEvent(29_999)).phase).toBe('listening');
  });

  it('stops once at 30,000 ms and submits once, however late the release is', () => {
    const limitEvents = [createPollEvent(30_000), createPollEvent(30_100), createStopEvent(), createStopEvent()];

    const { effectTypes, submittedClips } = applyEvents(...RECORDING, ...limitEvents, RELEASE);

    expect(effectTypes.filter((type) => type === 'stopRecorder')).toHaveLength(1);
    expect(submittedClips).toHaveLength(1);
  });

  it('still submits when the finger slides away after the limit', () => {
    expect(applyEvents(...RECORDING, createPollEvent(30_000), CANCEL, createStopEvent()).submittedClips).toEqual([
      CLIP,
    ]);
  });

  it.each([
    [499, 0, 'tooShort'],
    [500, 1, null],
  ])('for a clip of %i ms, submits %i clips with hint %s', (durationMs, clipCount, hint) => {
    const { state, submittedClips } = applyEvents(...RECORDING, RELEASE, createStopEvent({ durationMs }));

    expect([submittedClips.length, state.hint]).toEqual([clipCount, hint]);
  });

  it('discards a cancelled clip without a hint', () => {
    expect(applyEvents(...RECORDING, CANCEL, RELEASE, createStopEvent()).state).toEqual(INITIAL_VOICE_STATE);
  });

  it('submits nothing for an empty file', () => {
    expect(applyEvents(...RECORDING, RELEASE, createStopEvent({ audio: '' }))).toMatchObject({
      phase: 'idle',
      state: { hint: 'recordingFailed' },
      submittedClips: [],
    });
  });

  it('refuses an offline press before it checks the permission', () => {
    expect(applyEvents({ ...PRESS, isOnline: false })).toMatchObject({
      state: { hint: 'offline' },
      effectTypes: ['playHaptic'],
    });
  });

  it.each([
    ['microphoneUnavailable', [PRESS, GRANTED]],
    ['recordingFailed', [...RECORDING, RELEASE]],
  ])('returns to idle with hint %s when the recorder rejects', (hint, events) => {
    expect(applyEvents(...events, { type: 'recorderFailed' }).state).toEqual({ ...INITIAL_VOICE_STATE, hint });
  });
});

describe('a press that ends before the recorder is ready', () => {
  it('never starts the recorder after a release during the permission check', () => {
    const { state, effectTypes } = applyEvents(PRESS, RELEASE, GRANTED);

    expect(effectTypes).not.toContain('startRecorder');
    expect(state.hint).toBe('tooShort');
  });

  it.each([RELEASE, CANCEL, INTERRUPT])('stops the recorder as soon as it starts after $reason', (endEvent) => {
    const { phase, effectTypes } = applyEvents(PRESS, GRANTED, endEvent, STARTED);

    expect([phase, effectTypes.at(-1)]).toEqual(['idle', 'stopRecorder']);
  });

  it('records for a second press that arrives while the recorder starts', () => {
    expect(applyEvents(PRESS, GRANTED, RELEASE, PRESS, STARTED).state.capture.status).toBe('recording');
  });

  it('starts again for a press that arrives while the recorder stops', () => {
    const { state, submittedClips } = applyEvents(...RECORDING, RELEASE, PRESS, createStopEvent(), GRANTED, STARTED);

    expect([state.capture.status, submittedClips]).toEqual(['recording', [CLIP]]);
  });

  it('stays idle when that press also ends before the recorder stops', () => {
    expect(applyEvents(...RECORDING, RELEASE, PRESS, RELEASE, createStopEvent()).state.capture.status).toBe('idle');
  });
});

describe('permission', () => {
  it('records nothing for the press that opens the dialog, even while the button is held', () => {
    expect(applyEvents(PRESS, REQUESTABLE, { type: 'permissionAnswered', isGranted: true })).toMatchObject({
      state: { capture: { status: 'idle' }, hint: 'permissionGranted' },
      effectTypes: ['checkPermission', 'requestPermission'],
    });
  });

  it('explains a refusal although the dialog interrupted the touch', () => {
    const { state } = applyEvents(PRESS, REQUESTABLE, INTERRUPT, { type: 'permissionAnswered', isGranted: false });

    expect(state.hint).toBe('permissionDenied');
  });

  it('opens the dialog after a short first tap', () => {
    expect(applyEvents(PRESS, RELEASE, REQUESTABLE).effectTypes).toContain('requestPermission');
  });

  it('opens no dialog after the user left the tab', () => {
    expect(applyEvents(PRESS, INTERRUPT, REQUESTABLE).effectTypes).not.toContain('requestPermission');
  });

  it('explains a permanent denial without a dialog', () => {
    const { state, effectTypes } = applyEvents(PRESS, { type: 'permissionChecked', permission: 'denied' });

    expect(state.hint).toBe('permissionDenied');
    expect(effectTypes).not.toContain('requestPermission');
  });
});

describe('unsent clips', () => {
  it.each([
    ['the app or the tab is left', INTERRUPT],
    ['a call pauses the recorder', createPollEvent(3000, false)],
  ])('keeps the clip without submitting it when %s', (_cause, event) => {
    expect(applyEvents(...RECORDING, event, RELEASE, createStopEvent())).toMatchObject({
      state: { clipQueue: [{ clip: CLIP, unsentReason: 'interrupted' }] },
      submittedClips: [],
    });
  });

  it('submits the same clip once for two retry events', () => {
    const { submittedClips } = applyEvents(...SENDING, UPLOAD_FAILED, RETRY, RETRY);

    expect(submittedClips).toEqual([CLIP, CLIP]);
  });

  it('holds no audio after a discard', () => {
    expect(applyEvents(...SENDING, UPLOAD_FAILED, DISCARD).state).toEqual(INITIAL_VOICE_STATE);
  });

  it('ignores a discard while the clip is in flight', () => {
    expect(applyEvents(...SENDING, DISCARD).state.clipQueue).toHaveLength(1);
  });

  it('submits no restored clip before a retry event', () => {
    expect(applyEvents({ type: 'clipsRestored', clips: [CLIP, SECOND_CLIP] }, RETRY, ENQUEUED)).toMatchObject({
      state: { clipQueue: [{ clip: SECOND_CLIP, unsentReason: 'restored' }] },
      submittedClips: [CLIP],
    });
  });

  it('refuses a press when the queue holds MAX_QUEUED_CLIPS', () => {
    const clips = Array(MAX_QUEUED_CLIPS).fill(CLIP);

    expect(applyEvents({ type: 'clipsRestored', clips }, PRESS)).toMatchObject({
      state: { hint: 'queueFull' },
      effectTypes: ['playHaptic'],
    });
  });
});

describe('clip order', () => {
  it('submits a second clip only after the first has finished', () => {
    expect(applyEvents(...SENDING, ...SENDING_SECOND).submittedClips).toEqual([CLIP]);
    expect(applyEvents(...SENDING, ...SENDING_SECOND, ENQUEUED).submittedClips).toEqual([CLIP, SECOND_CLIP]);
  });

  it.each([
    ['before', [...SENDING, ...SENDING_SECOND, UPLOAD_FAILED]],
    ['after', [...SENDING, UPLOAD_FAILED, ...SENDING_SECOND]],
  ])('queues a clip that was recorded %s the failure of the first', (_order, events) => {
    expect(applyEvents(...events)).toMatchObject({ phase: 'idle', submittedClips: [CLIP] });
  });

  it('queues a clip behind an interrupted one', () => {
    expect(applyEvents(...RECORDING, INTERRUPT, createStopEvent(), ...SENDING_SECOND).submittedClips).toEqual([]);
  });

  it('submits a queued clip after the retry of the first succeeds', () => {
    const { submittedClips } = applyEvents(...SENDING, UPLOAD_FAILED, ...SENDING_SECOND, RETRY, ENQUEUED);

    expect(submittedClips).toEqual([CLIP, CLIP, SECOND_CLIP]);
  });

  it('submits a queued clip after the first is discarded', () => {
    const { submittedClips } = applyEvents(...SENDING, UPLOAD_FAILED, ...SENDING_SECOND, DISCARD);

    expect(submittedClips).toEqual([CLIP, SECOND_CLIP]);
  });
});

describe('speech', () => {
  it('enters the speaking phase only once speech has started', () => {
    expect([applyEvents(REPLY).phase, applyEvents(...SPEAKING).phase]).toEqual(['idle', 'speaking']);
  });

  it('stops speech before a new press records', () => {
    expect(applyEvents(...SPEAKING, PRESS).effectTypes).toEqual(['playSpeech', 'stopSpeech', 'checkPermission']);
  });

  it.each([{ type: 'mute' }, INTERRUPT])('stops speech on %j', (event) => {
    expect(applyEvents(...SPEAKING, event)).toMatchObject({ phase: 'idle', effectTypes: ['playSpeech', 'stopSpeech'] });
  });

  it('replaces the current speech with a newer reply', () => {
    expect(applyEvents(...SPEAKING, REPLY).effectTypes).toEqual(['playSpeech', 'stopSpeech', 'playSpeech']);
  });

  it('does not speak while recording', () => {
    expect(applyEvents(...RECORDING, REPLY).effectTypes).not.toContain('playSpeech');
  });
});

it('alternates recorder starts and stops, and never speaks into the microphone, for any event order', () => {
  const recorderEvents = [STARTED, createPollEvent(1000), createPollEvent(30_000), createStopEvent()];
  const anyEvent = fc.constantFrom(
    PRESS,
    GRANTED,
    RELEASE,
    CANCEL,
    INTERRUPT,
    ...recorderEvents,
    ...SPEAKING,
    ENQUEUED
  );

  fc.assert(
    fc.property(fc.array(anyEvent, { maxLength: 200, size: 'max' }), (events) => {
      const { state, effectTypes } = applyEvents(...events);
      const recorderEffects = effectTypes.filter((type) => type === 'startRecorder' || type === 'stopRecorder');

      expect(recorderEffects).toEqual(
        recorderEffects.map((_, index) => (index % 2 ? 'stopRecorder' : 'startRecorder'))
      );
      expect(state.capture.status === 'idle' || state.speech === 'silent').toBe(true);
    })
  );
});
