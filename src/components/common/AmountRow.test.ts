import { canTitleFitBesideAmount } from './AmountRow';

test.each([
  ['Jean Habimana', 320, true],
  ['Remboursement de prêt', 320, false],
  ['Remboursement de prêt', 390, true],
  ['Marie Claire Uwase Keza Mutoni', 320, false],
  ['Nyirahabimana-Mukandayisenga Marie Émile', 390, false],
])('%s fits beside an amount at %i points: %s', (title, width, expected) => {
  expect(canTitleFitBesideAmount(title, width)).toBe(expected);
});
