import { readAudioFixture } from '../../../tests/functions/fixtures';
import { readM4aClip } from './audioClip';

it.each(['english.m4a', 'arabic-mp42.m4a', 'speech-30s.m4a'])('accepts %s', async (fileName) => {
  const bytes = readAudioFixture(fileName);

  const clip = await readM4aClip(bytes);

  expect([clip.name, clip.type, clip.size]).toEqual(['recording.m4a', 'audio/mp4', bytes.length]);
});

it('rejects a 35 s clip as too large', async () => {
  await expect(readM4aClip(readAudioFixture('silence-35s.m4a'))).rejects.toMatchObject({
    code: 'too_large',
    message: 'durationSeconds=35.1 exceeds MAX_AUDIO_DURATION_SECONDS=31',
  });
});

it.each([
  ['text', Buffer.from('spent 20 on groceries')],
  ['WebM', readAudioFixture('english.webm')],
  ['AAC without a container', readAudioFixture('english.aac')],
  ['a truncated m4a file', readAudioFixture('english.m4a').subarray(0, 3000)],
])('rejects %s as invalid input', async (_description, bytes) => {
  await expect(readM4aClip(bytes)).rejects.toMatchObject({ code: 'invalid_input' });
});
