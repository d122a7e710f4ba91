import { randomInt } from 'node:crypto';

export const SHARE_CODE_LENGTH = 6;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateShareCode(): string {
  return Array.from({ length: SHARE_CODE_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join('');
}

/** Applies Crockford's decoding rules: any case, O for 0, and I or L for 1. */
export function normalizeShareCode(input: string): string {
  return input.toUpperCase().replaceAll('O', '0').replaceAll(/[IL]/g, '1');
}
