import { readChatEndpoint, readDailyLimits, readTranscriptionEndpoint } from './settings';

const CHAT_VARIABLES = { CHAT_BASE_URL: 'https://models.example.com/v1', CHAT_MODEL: 'small', CHAT_API_KEY: 'key' };

it.each(Object.keys(CHAT_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => readChatEndpoint({ ...CHAT_VARIABLES, [name]: '' })).toThrow(`Invalid configuration: ${name} `);
});

it('rejects a base URL without a scheme', () => {
  const environment = { ...CHAT_VARIABLES, CHAT_BASE_URL: 'models.example.com:8000/v1' };

  expect(() => readChatEndpoint(environment)).toThrow('CHAT_BASE_URL must be an http or https URL');
});

it('trims the newline of a key that was set from a file', () => {
  expect(readChatEndpoint({ ...CHAT_VARIABLES, CHAT_API_KEY: 'key\n' }).apiKey).toBe('key');
});

it('does not use the chat endpoint for transcription', () => {
  expect(() => readTranscriptionEndpoint(CHAT_VARIABLES)).toThrow('TRANSCRIPTION_BASE_URL');
});

it('defaults to 200 chat calls and 100 transcriptions a day', () => {
  expect(readDailyLimits({})).toEqual({ chat: 200, transcription: 100 });
});

it('accepts a daily limit of 0', () => {
  expect(readDailyLimits({ CHAT_DAILY_LIMIT: '0' }).chat).toBe(0);
});

it.each(['-1', '1.5', 'unlimited'])('rejects the daily limit %s', (limit) => {
  expect(() => readDailyLimits({ CHAT_DAILY_LIMIT: limit })).toThrow('CHAT_DAILY_LIMIT must be a non-negative integer');
});
