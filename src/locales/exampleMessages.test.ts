import { LANGUAGES } from '../../domain/text';
import { parseWithRules } from '../../functions/src/parser/parseWithRules';
import { getTranslator } from './i18n';

const FIRST_REQUEST = { nowIso: '2027-04-01T09:00:00Z', tz: 'Asia/Kuwait', currency: 'KWD', memberNames: ['Me'] };
const QUOTED_TEXT = /[“«](.+)[”»]/;

describe.each(LANGUAGES)('the example message in %s', (language) => {
  it.each([
    ['chat.welcome.examples.expense', 'expense'],
    ['chat.welcome.examples.income', 'income'],
    ['chat.welcome.examples.several', 'expense'],
    ['chat.chips.remainingToday', 'chat'],
    ['chat.chips.monthTotal', 'chat'],
    ['chat.unclear.notUnderstood', 'expense'],
    ['chat.unclear.unclearParticipants', 'split'],
    ['groupChat.debts.noGroups', 'split'],
    ['groupChat.refusals.invalidName', 'split'],
    ['groups.empty.example', 'split'],
  ] as const)('of %s parses as %s for a new user', (key, expectedIntent) => {
    const translation = getTranslator(language)(key);
    const text = QUOTED_TEXT.exec(translation)?.[1] ?? translation;

    expect(parseWithRules({ ...FIRST_REQUEST, text }).response.intent).toBe(expectedIntent);
  });
});
