import fc from 'fast-check';
import { v5 as createUuidV5 } from 'uuid';
import { deriveScoutId } from './ids';

test('a derived id is the standard UUID of version 5', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 100 }),
      (key) =>
        deriveScoutId(key) ===
        createUuidV5(`member:${key}`, '3f0c8a52-6d1e-4b7a-9c45-e2b81d7f60a3'),
    ),
    { seed: 1 },
  );
});
