import { createEntriesAnswer, createHandlerRequest, TEXT_BY_CERTAINTY } from '../../tests/functions/fixtures';
import { parseWithRules } from './parser/parseWithRules';
import { resolveMessage } from './resolveMessage';

const DECLINED = { status: 'declined', reason: 'refusal' };
const UNAVAILABLE = { status: 'unavailable', reason: 'outage' };

function createOkResult(entryOverrides) {
  return { status: 'ok', value: createEntriesAnswer(entryOverrides) };
}

function resolveText(text, modelResult) {
  return resolveMessage(createHandlerRequest(text), { modelClient: { complete: async () => modelResult } });
}

it.each(Object.entries(TEXT_BY_CERTAINTY))('the rules report certainty %s for the fixture %j', (certainty, text) => {
  expect(parseWithRules(createHandlerRequest(text)).certainty).toBe(certainty);
});

it('does not call the model when the rules are certain', async () => {
  const complete = jest.fn();

  const response = await resolveMessage(createHandlerRequest(TEXT_BY_CERTAINTY.certain), { modelClient: { complete } });

  expect(response).toMatchObject({ amount: 20, parser: 'rules' });
  expect(complete).not.toHaveBeenCalled();
});

describe('when only the category is unknown', () => {
  it("takes the model's category and keeps the rules' other fields", async () => {
    const modelResult = createOkResult({ category: 'fun', intent: 'income', date: '2027-04-01' });

    expect(await resolveText(TEXT_BY_CERTAINTY.categoryUnknown, modelResult)).toMatchObject({
      category: 'fun',
      intent: 'expense',
      occurredAt: '2027-04-15T14:30:00+03:00',
      parser: 'model',
    });
  });

  it.each([
    ['is unavailable', UNAVAILABLE],
    ['declines', DECLINED],
    ['invents an amount', createOkResult({ amount: 99 })],
    ['answers unclear', { status: 'ok', value: { entries: [], action: null, unclearReason: 'notUnderstood' } }],
  ])('returns category other when the model %s', async (_description, modelResult) => {
    const response = await resolveText(TEXT_BY_CERTAINTY.categoryUnknown, modelResult);

    expect(response).toMatchObject({ intent: 'expense', amount: 20, category: 'other', parser: 'fallback' });
  });
});

describe('when the rules are uncertain', () => {
  it("returns the model's entry", async () => {
    const response = await resolveText(TEXT_BY_CERTAINTY.uncertain, createOkResult({ amount: 35 }));

    expect(response).toMatchObject({ intent: 'expense', amount: 35, parser: 'model' });
  });

  it.each([
    ['declines', DECLINED],
    ['invents an amount', createOkResult({ amount: 99 })],
    ['violates the schema', { status: 'ok', value: { amount: 20 } }],
  ])('returns unclear when the model %s', async (_description, modelResult) => {
    const response = await resolveText(TEXT_BY_CERTAINTY.uncertain, modelResult);

    expect(response).toMatchObject({ intent: 'unclear', parser: 'fallback' });
  });

  it('throws model_unavailable during an outage', async () => {
    await expect(resolveText(TEXT_BY_CERTAINTY.uncertain, UNAVAILABLE)).rejects.toMatchObject({
      code: 'model_unavailable',
    });
  });
});
