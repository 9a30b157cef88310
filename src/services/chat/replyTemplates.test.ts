import { removeInvisibleCharacters } from '../../../domain/text';
import { createTestSession, restartSession } from '../../../tests/support/testSession';
import { formatAmount } from '../../locales/formatAmount';
import { MAX_SPEECH_LENGTH } from '../../locales/formatSpeech';
import { arReplyTemplates } from '../../locales/replies/ar';
import { enReplyTemplates } from '../../locales/replies/en';
import { renderReplyTemplate, selectProcessingText } from './replyTemplates';

const VALUES = { amount: '$4', item: 'Coffee' };

function findShortestRepeatDistance(texts) {
  return Math.min(...texts.map((text, index) => texts.indexOf(text, index + 1) - index).filter((gap) => gap > 0));
}

describe.each([
  ['en', enReplyTemplates],
  ['ar', arReplyTemplates],
])('%s templates', (language, { processing, ...pools }) => {
  const templates = Object.values(pools).flat();

  it.each(Object.keys(pools))('has at least 14 distinct lines for %s', (pool) => {
    expect(new Set(pools[pool].map((template) => template(VALUES))).size).toBeGreaterThanOrEqual(14);
  });

  it('has at least 14 distinct processing lines', () => {
    expect(new Set(processing).size).toBeGreaterThanOrEqual(14);
  });

  it('states the amount in every line', () => {
    expect(templates.map((template) => template(VALUES)).filter((text) => !text.includes('$4'))).toEqual([]);
  });

  it('fits 140 characters with the largest amount and a 30-character note', () => {
    const amount = formatAmount(9_999_999_998_999, { language, currency: 'KWD' });
    const texts = templates.map((template) => removeInvisibleCharacters(template({ amount, item: 'x'.repeat(30) })));

    expect(texts.filter((text) => text.length > MAX_SPEECH_LENGTH)).toEqual([]);
  });
});

it('repeats none of the last 10 replies, across restarts and between processing lines', async () => {
  let { session } = await createTestSession();
  const replies = [];
  for (let count = 0; count < 60; count += 1) {
    await selectProcessingText(session, 'en');
    replies.push(await renderReplyTemplate(session, 'en', 'happy', VALUES));
    session = await restartSession(session);
  }

  expect(findShortestRepeatDistance(replies)).toBeGreaterThan(10);
});

it('repeats none of the last 10 processing lines when they are selected concurrently', async () => {
  const { session } = await createTestSession();

  const texts = await Promise.all(Array.from({ length: 60 }, () => selectProcessingText(session, 'ar')));

  expect(findShortestRepeatDistance(texts)).toBeGreaterThan(10);
});

it('selects a line when storage is corrupt and full', async () => {
  const { session, dependencies } = await createTestSession();
  dependencies.storage.getItem = async () => '{';
  dependencies.storage.setItem = () => Promise.reject(new Error('disk is full'));

  expect(await renderReplyTemplate(session, 'en', 'happy', VALUES)).toContain('$4');
});
