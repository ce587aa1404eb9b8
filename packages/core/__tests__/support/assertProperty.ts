import fc from 'fast-check';

const SEED = 20270108;

/** Uses a fixed seed, so that every run checks the same inputs. */
export function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: SEED });
}
