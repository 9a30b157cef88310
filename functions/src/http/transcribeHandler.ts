import * as logger from 'firebase-functions/logger';

import {
  MAX_AUDIO_BYTES,
  transcribeRequestSchema,
  type TranscribeRequest,
  type TranscribeResponse,
} from '../../../domain/api/transcribe';
import { ApiError } from '../apiError';
import type { AudioClipReader } from '../transcription/audioClip';
import { removeNonSpeech } from '../transcription/nonSpeech';
import type { Transcriber } from '../transcription/transcriptionClient';
import type { UsageQuota } from '../usage/usageQuota';
import { createJsonHandler, type HttpHandler } from './jsonHandler';
import type { TokenVerifier } from './tokenVerifier';

export interface TranscribeDependencies {
  verifyToken: TokenVerifier;
  readAudioClip: AudioClipReader;
  transcriber: Transcriber;
  usageQuota: UsageQuota;
}

export function createTranscribeHandler(dependencies: TranscribeDependencies): HttpHandler {
  const { verifyToken, readAudioClip, transcriber, usageQuota } = dependencies;

  async function createResponse({ audio, voiceLang }: TranscribeRequest, uid: string): Promise<TranscribeResponse> {
    const bytes = Buffer.from(audio, 'base64');
    if (bytes.length > MAX_AUDIO_BYTES) {
      throw new ApiError('too_large', `audioBytes=${bytes.length} exceeds MAX_AUDIO_BYTES=${MAX_AUDIO_BYTES}`);
    }
    const clip = await readAudioClip(bytes);

    const decision = await usageQuota.consume(uid, 'transcription');
    if (!decision.isAllowed) {
      throw new ApiError('quota_exceeded', 'The daily transcription quota is exhausted', decision.retryAfterSeconds);
    }

    const result = await transcriber.transcribe(clip, voiceLang);
    if (result.status === 'ok') return { text: removeNonSpeech(result.value) };

    logger.warn(`The transcription model gave no answer: ${result.reason}`);
    throw result.status === 'declined'
      ? new ApiError('invalid_input', 'The transcription model rejected the audio')
      : new ApiError('model_unavailable', 'The transcription model is unavailable');
  }

  return createJsonHandler({ verifyToken, bodySchema: transcribeRequestSchema, createResponse });
}
