import { toMajorUnits } from '../../../domain/money';
import { listCandidateAmounts } from './candidateAmounts';

function listMajorUnits(text, currency = 'USD') {
  return listCandidateAmounts(text, currency).map(toMajorUnits);
}

describe('listCandidateAmounts', () => {
  it.each([
    ['rent twelve fifty', 12.5],
    ['rent twelve fifty', 1250],
    ['3 of those, 4.35 a go', 13.05],
    ['it was 120 and they took 30 off', 90],
    ['5 and 7 and 9 in all', 21],
    ['dinner 50 + 20% tip', 60],
    ['بمية وخمسين', 150],
  ])('derives from "%s" the amount %d', (text, amount) => {
    expect(listMajorUnits(text)).toContain(amount);
  });

  it('derives only 20 from "lunch 20"', () => {
    expect(listMajorUnits('lunch 20')).toEqual([20]);
  });

  it.each(['bought a charger', 'museum €17', 'rent 1.250'])('derives nothing from "%s"', (text) => {
    expect(listMajorUnits(text)).toEqual([]);
  });
});
