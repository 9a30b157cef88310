import { removeNonSpeech } from './nonSpeech';

it.each([
  '',
  ' ... ',
  'Thank you.',
  ' you',
  'Thanks for watching!',
  'Bye.',
  'Please subscribe',
  'Subtitles by the Amara.org community',
  'Thank you. Thank you. Bye-bye.',
  '[BLANK_AUDIO]',
  '(wind blowing)',
  '♪♪',
  'ترجمة نانسي قنقر',
  'اشتركوا في القناة',
  'شكراً للمشاهدة.',
  'موسيقى',
])('returns empty text for %j', (transcript) => {
  expect(removeNonSpeech(transcript)).toBe('');
});

it.each(['Coffee 4.50, thank you.', 'music 12', '45', 'اشتراك موسيقى ٢٠', 'lunch (work) 12', '[25]'])(
  'keeps %j',
  (transcript) => {
    expect(removeNonSpeech(transcript)).toBe(transcript);
  }
);

it('removes sound labels and line breaks around speech', () => {
  expect(removeNonSpeech(' [MUSIC] taxi\n eighteen\n')).toBe('taxi eighteen');
});
