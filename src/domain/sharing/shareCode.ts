export const SHARE_CODE_LENGTH = 6;

const CROCKFORD_PATTERN = /^[0-9A-HJKMNP-TV-Z]+$/;

/**
 * Returns the code that `input` spells, or null when it spells none. It ignores case, spaces and
 * hyphens, and reads O as 0 and I or L as 1, as Crockford base32 specifies.
 */
export function parseShareCode(input: string): string | null {
  const code = input.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return code.length === SHARE_CODE_LENGTH && CROCKFORD_PATTERN.test(code) ? code : null;
}
