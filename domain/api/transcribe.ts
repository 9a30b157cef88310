import { z } from 'zod';

export const VOICE_LANGUAGES = ['auto', 'en', 'ar'] as const;
export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];

export const MAX_AUDIO_BYTES = 1_000_000;
/** The 30 s recording limit plus 1 s for encoder padding. */
export const MAX_AUDIO_DURATION_SECONDS = 31;

export const transcribeRequestSchema = z.object({
  /** A base64-encoded m4a file. */
  audio: z.base64().min(1),
  voiceLang: z.enum(VOICE_LANGUAGES),
});
export type TranscribeRequest = z.infer<typeof transcribeRequestSchema>;

export const transcribeResponseSchema = z.object({
  /** Empty when the clip holds no speech. */
  text: z.string(),
});
export type TranscribeResponse = z.infer<typeof transcribeResponseSchema>;
