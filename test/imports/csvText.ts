import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ADVANCEMENT_HEADER =
  'BSA Member ID,First Name,Last Name,Advancement Type,Advancement,Date Completed,Approved,Awarded,Awarded Date';

export function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
}

export function joinLines(...lines: string[]): string {
  return lines.map((line) => `${line}\r\n`).join('');
}

/** Builds Tavi Quillon's advancement file. Each of `rows` starts at the Advancement Type column. */
export function buildAdvancementCsv(...rows: string[]): string {
  return joinLines(ADVANCEMENT_HEADER, ...rows.map((row) => `900000001,Tavi,Quillon,${row}`));
}
