import * as Speech from 'expo-speech';

import { createSpeaker } from './speaker';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

it.each([
  [['en-US', 'ar-001'], true],
  [['ar'], true],
  [['en-US', 'arn-CL'], false],
  [[], false],
])('with voices %j, hasVoice("ar") is %s', async (languages, expected) => {
  Speech.getAvailableVoicesAsync.mockResolvedValue(languages.map((language) => ({ language })));

  expect(await createSpeaker().hasVoice('ar')).toBe(expected);
});

it.each(['onDone', 'onStopped', 'onError'])('passes the language without a region and resolves on %s', async (name) => {
  Speech.speak.mockImplementation((_text, options) => options[name]());

  await createSpeaker().speak('تم', 'ar');

  expect(Speech.speak).toHaveBeenLastCalledWith('تم', expect.objectContaining({ language: 'ar' }));
});
