import type { Transcriber } from '../../functions/src/transcription/transcriptionClient';
import { SAMPLE_TRANSCRIPTS } from './sampleTranscripts';

/** Returns a sample sentence, in English for `auto`. The clip's size selects it, so a retry gets the same sentence. */
export function createFakeTranscriber(): Transcriber {
  return {
    async transcribe(clip, language) {
      const samples = SAMPLE_TRANSCRIPTS[language === 'auto' ? 'en' : language];
      const sample = samples[clip.size % samples.length] ?? samples[0];
      console.warn(`No transcription model is configured. This is a SAMPLE, not what was spoken: "${sample}"`);
      return { status: 'ok', value: sample };
    },
  };
}
