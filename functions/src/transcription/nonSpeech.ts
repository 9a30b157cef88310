import { collapseWhitespace, normalizeText } from '../../../domain/text';

/** Sentences that speech models generate for silence or noise. */
const HALLUCINATED_SENTENCES = [
  'you',
  'bye',
  'bye-bye',
  'music',
  'thank you',
  'thank you very much',
  'thanks for watching',
  'thank you for watching',
  'please subscribe',
  'subtitles by the Amara.org community',
  'ترجمة نانسي قنقر',
  'اشتركوا في القناة',
  'شكرا',
  'شكرا لكم',
  'شكرا للمشاهدة',
  'شكرا على المشاهدة',
  'موسيقى',
];

/** Sound labels such as [BLANK_AUDIO] or (wind blowing), and music notes. A label never holds a digit. */
const SOUND_LABELS = /\[[^\][\p{N}]*\]|^\s*\([^()\p{N}]*\)\s*$|[♪♫]/gu;
const SENTENCE_BOUNDARY = /[.,!?،؟…]\s|\n/;

function createSentenceKey(sentence: string): string {
  return normalizeText(sentence).replace(/[^\p{L}\p{N}]/gu, '');
}

const NON_SPEECH_KEYS = new Set(['', ...HALLUCINATED_SENTENCES.map(createSentenceKey)]);

/** Returns the transcript on one line without sound labels, or '' when every sentence of it is a hallucination. */
export function removeNonSpeech(transcript: string): string {
  const text = transcript.replace(SOUND_LABELS, ' ');
  const hasSpeech = text.split(SENTENCE_BOUNDARY).some((sentence) => !NON_SPEECH_KEYS.has(createSentenceKey(sentence)));
  return hasSpeech ? collapseWhitespace(text) : '';
}
