import { parseBuffer } from 'music-metadata';

import { MAX_AUDIO_DURATION_SECONDS } from '../../../domain/api/transcribe';
import { ApiError } from '../apiError';

/** Validates uploaded bytes, and returns them as a file whose extension tells the endpoint their format. */
export type AudioClipReader = (bytes: Buffer<ArrayBuffer>) => Promise<File>;

/** Accepts AAC audio in an MP4 container, as both phone platforms record it. The duration comes from the header. */
export async function readM4aClip(bytes: Buffer<ArrayBuffer>): Promise<File> {
  const format = (await parseBuffer(bytes).catch(() => null))?.format;
  if (format?.codec !== 'MPEG-4/AAC' || format.hasVideo || !format.duration) {
    throw new ApiError('invalid_input', 'audio must be an m4a file with an AAC track');
  }
  if (format.duration > MAX_AUDIO_DURATION_SECONDS) {
    throw new ApiError(
      'too_large',
      `durationSeconds=${format.duration.toFixed(1)} exceeds MAX_AUDIO_DURATION_SECONDS=${MAX_AUDIO_DURATION_SECONDS}`
    );
  }
  return new File([bytes], 'recording.m4a', { type: 'audio/mp4' });
}
