import { listEntries } from '../../../../domain/api/parseMessage';
import { PARSE_NOW_ISO, parseText } from '../../../../tests/support/parseText';

function parseAnswer(previousText, text, nowIso = PARSE_NOW_ISO) {
  const memberNames = ['Me', 'Sam', 'Lina', 'Omar'];
  return parseText(text, { memberNames, nowIso, previousMessage: { text: previousText, nowIso: PARSE_NOW_ISO } });
}

describe('short answers', () => {
  it.each([
    ['bought a charger', '45', 45, 'Charger'],
    ['bought a charger', 'it was forty five dollars', 45, 'Charger'],
    ['bought 2 shirts', '20 each', 40, '2 shirts'],
    ['اشتريت شاحن', 'بخمسة وأربعين', 45, 'شاحن'],
    ['spent 40-50 at the bar', '45', 45, 'Bar'],
    ['dinner 50 + 20% tip', '60', 60, 'Dinner'],
    ['rent 1.200', '1200', 1200, 'Rent'],
    ['museum €17', '19', 19, 'Museum'],
    ['coffee -5', '5', 5, 'Coffee'],
    ['45', 'coffee', 45, 'Coffee'],
  ])('completes "%s" with "%s"', (previousText, text, amount, note) => {
    expect(parseAnswer(previousText, text)).toMatchObject({ intent: 'expense', amount, note });
  });

  it.each(['received', 'استلمته'])('completes the direction with "%s"', (text) => {
    expect(parseAnswer('45', text)).toMatchObject({ intent: 'income', amount: 45 });
  });

  it('completes the amount of a repayment', () => {
    expect(parseAnswer('Sam paid me back', '15').action).toMatchObject({ kind: 'repayment', amount: 15 });
  });

  it('completes the date', () => {
    expect(parseAnswer('shoes 60 last week', 'Thursday').occurredAt).toMatch(/^2027-01-07/);
  });

  it('completes the participants', () => {
    expect(parseAnswer('dinner 90 split 3 ways', 'Sam and Lina').sharedBy).toEqual(['Me', 'Sam', 'Lina']);
  });

  it('keeps the other entries of the previous message', () => {
    const response = parseAnswer('coffee 5, bus 2, jacket was 120 but I got it for 80', '80');
    expect(listEntries(response).map(({ amount }) => amount)).toEqual([5, 2, 80]);
  });

  it.each([
    ['coffee 4, lunch, taxi 9', '12'],
    ['قهوة 4، غدا، تاكسي 9', 'ب 12'],
  ])('gives the unpriced item of "%s" the amount of "%s"', (previousText, text) => {
    expect(listEntries(parseAnswer(previousText, text)).map(({ amount }) => amount)).toEqual([4, 12, 9]);
  });

  it('dates the entry by the previous message', () => {
    const response = parseAnswer('bought a charger yesterday', '45', '2027-01-14T09:00:00+03:00');
    expect(response.occurredAt).toBe('2027-01-12T14:30:00+03:00');
  });

  it('asks again, about the same item, when the answer is unusable', () => {
    expect(parseAnswer('bought a charger', '45 euros')).toMatchObject({
      unclearReason: 'foreignCurrency',
      note: 'Charger',
    });
  });
});

describe('messages of their own', () => {
  it.each([
    ['bought a charger', 'coffee 4'],
    ['bought a charger', 'got 500'],
    ['bought a charger', 'Sam paid 40'],
    ['bought a charger', 'I have 200 left'],
    ['bought a charger', 'can I afford 80?'],
    ['bought a charger', 'undo'],
    ['withdrew 200 from the atm', 'thanks'],
    ['dinner 90 split 3 ways', 'coffee'],
    ['will buy shoes tomorrow', '80'],
  ])('ignores "%s" before "%s"', (previousText, text) => {
    expect(parseAnswer(previousText, text)).toEqual(parseText(text, { memberNames: ['Me', 'Sam', 'Lina', 'Omar'] }));
  });
});
