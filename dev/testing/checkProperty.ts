import fc from 'fast-check';

/** Checks a property on the same generated cases in every run. */
export function checkProperty<Values>(property: fc.IProperty<Values>) {
  fc.assert(property, { seed: 250, numRuns: 500 });
}
