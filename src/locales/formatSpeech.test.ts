import fc from 'fast-check';

import { createAmount } from '../../domain/money';
import { formatAmount } from './formatAmount';
import { formatSpeech, MAX_SPEECH_LENGTH } from './formatSpeech';

it.each([
  ['en', 'USD', 14, '$14'],
  ['en', 'USD', 1250.5, '$1,250.50'],
  ['en', 'SAR', 24.5, '24.5 riyals'],
  ['en', 'KWD', 1, '1 dinar'],
  ['en', 'KWD', 1.25, '1.25 dinars'],
  ['en', 'ZAR', 20, '20 rand'],
  ['en', 'LBP', 125_000_000, '125000000 pounds'],
  ['ar', 'SAR', 120, '120 ريال'],
  ['ar', 'KWD', 6.75, '6.75 دينار'],
  ['ar', 'EGP', 12_480.5, '12480.5 جنيه'],
  ['ar', 'USD', 14, '14 دولار'],
])('in %s, reads %s %d as "%s"', (language, currency, value, expected) => {
  const amountText = formatAmount(createAmount(value), { language, currency });

  expect(formatSpeech(`${amountText}.`, language, currency)).toBe(`${expected}.`);
});

it('removes emoji, including joined sequences, skin tones and flags', () => {
  expect(formatSpeech('Payday 🎉 for 👩🏽‍💻 in 🇸🇦 ❤️ #1', 'en', 'USD')).toBe('Payday for in #1');
});

it('returns an empty string for a reply of emoji only', () => {
  expect(formatSpeech('🦈🎉', 'en', 'USD')).toBe('');
});

it('drops the sentences that exceed 140 characters', () => {
  const reply = `Logged $4.50 for coffee. ${'Another long sentence '.repeat(7)}ends here.`;

  expect(formatSpeech(reply, 'en', 'USD')).toBe('Logged $4.50 for coffee.');
});

it('cuts a single long sentence before an amount, not inside it', () => {
  const words = 'word '.repeat(27);

  expect(formatSpeech(`${words}$1,250.50 spent`, 'en', 'USD')).toBe(words.trim());
});

it('returns at most 140 characters and no direction marks, for any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(' ', '. ', '\u2067\u20665\u2069\u00a0ر.س\u2069')
  );

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 80, size: 'max' }), (fragments) => {
      const speech = formatSpeech(fragments.join(''), 'ar', 'SAR');

      expect(speech.length).toBeLessThanOrEqual(MAX_SPEECH_LENGTH);
      expect(speech).not.toMatch(/[\u200e\u200f\u2066-\u2069]/);
    })
  );
});
