import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'papaparse';

export const ADVANCEMENT_HEADER =
  'BSA Member ID,First Name,Last Name,Advancement Type,Advancement,Date Completed,Approved,Awarded,Awarded Date';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

export function readFixtureBytes(name: string): Buffer {
  return readFileSync(path.join(FIXTURE_DIRECTORY, name));
}

export function readFixture(name: string): string {
  return readFixtureBytes(name).toString();
}

export function listCsvFixtures(): string[] {
  return readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.csv'));
}

export function parseRows(text: string): string[][] {
  return parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
}

export function joinLines(...lines: string[]): string {
  return lines.map((line) => `${line}\r\n`).join('');
}

/** Builds Tavi Quillon's advancement file. Each of `rows` starts at the Advancement Type column. */
export function buildAdvancementCsv(...rows: string[]): string {
  return joinLines(ADVANCEMENT_HEADER, ...rows.map((row) => `900000001,Tavi,Quillon,${row}`));
}
