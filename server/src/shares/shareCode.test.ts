import { expect, test } from 'vitest';
import { generateShareCode, normalizeShareCode } from './shareCode.js';

const EXPECTED_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

test('generates codes from the whole Crockford alphabet', () => {
  const characters = new Set(Array.from({ length: 1000 }, generateShareCode).join(''));

  expect([...characters].sort().join('')).toBe(EXPECTED_ALPHABET);
});

test('normalizes no character of the alphabet to another', () => {
  expect(normalizeShareCode(EXPECTED_ALPHABET)).toBe(EXPECTED_ALPHABET);
});
