import { respondWithCorrection } from '../../../tests/support/parseResults';
import { createTestChat } from '../../../tests/support/testChat';

it.each([
  [{ category: 'transport' }, 'It’s under Transport now.'],
  [{ date: '2027-03-31' }, 'New date: Yesterday.'],
])('states the correction %j in the text that is spoken', async (correction, expectedSentence) => {
  const chat = await createTestChat();
  await chat.send('tea');

  expect((await chat.send('change it', respondWithCorrection(correction))).text).toContain(expectedSentence);
});
