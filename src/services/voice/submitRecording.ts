import { findMessageTextError } from '../../../domain/messageText';
import {
  MAX_RECORDING_MS,
  type Clip,
  type SubmitResult,
  type UnsentReason,
  type VoiceHint,
} from '../../../domain/voice/voiceState';
import type { FunctionFailure } from '../../ports/functionsClient';
import type { MessageQueue } from '../chat/messageQueue';
import type { Session } from '../session';

/** A failure with a `hint` would repeat for the same clip, so the clip is not kept. */
const OUTCOME_BY_FAILURE: Record<FunctionFailure, { reason: UnsentReason } | { hint: VoiceHint }> = {
  unreachable: { reason: 'noConnection' },
  timeout: { reason: 'noConnection' },
  aborted: { reason: 'noConnection' },
  rateLimited: { reason: 'quotaExceeded' },
  unauthenticated: { reason: 'serviceUnavailable' },
  modelUnavailable: { reason: 'serviceUnavailable' },
  serverError: { reason: 'serviceUnavailable' },
  invalidResponse: { reason: 'serviceUnavailable' },
  invalidInput: { hint: 'recordingFailed' },
  tooLarge: { hint: 'tooLong' },
};

/** Rounds to whole seconds, from 1 to the recording limit. */
export function getClipSeconds(clip: Clip): number {
  return Math.max(1, Math.round(Math.min(clip.durationMs, MAX_RECORDING_MS) / 1000));
}

async function enqueueTranscript(send: MessageQueue['send'], clip: Clip, transcript: string): Promise<SubmitResult> {
  try {
    await send({ text: transcript, audioDurationSec: getClipSeconds(clip), sentAt: new Date(clip.recordedAt), clip });
    return { status: 'enqueued' };
  } catch {
    return { status: 'unsent', reason: 'saveFailed', clip: { ...clip, transcript } };
  }
}

/** Transcribes `clip` and hands the text to the message queue. Never rejects. */
export async function submitRecording(session: Session, send: MessageQueue['send'], clip: Clip): Promise<SubmitResult> {
  if (clip.transcript !== undefined) return enqueueTranscript(send, clip, clip.transcript);

  const { functionsClient, isOnline } = session.dependencies;
  if (!isOnline.getValue()) return { status: 'unsent', reason: 'noConnection', clip };

  const result = await functionsClient.transcribe(
    { audio: clip.audio, voiceLang: session.settingsStore.getState().voiceLang },
    { uid: session.user.uid, signal: session.signal }
  );
  if (!result.isOk) {
    const outcome = OUTCOME_BY_FAILURE[result.failure];
    return 'hint' in outcome ? { status: 'rejected', ...outcome } : { status: 'unsent', clip, ...outcome };
  }

  const { text } = result.response;
  if (findMessageTextError(text) === 'empty') return { status: 'rejected', hint: 'noSpeech' };
  return enqueueTranscript(send, clip, text);
}
