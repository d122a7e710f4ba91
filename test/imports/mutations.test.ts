import fc from 'fast-check';
import { unparse } from 'papaparse';
import { assignRole, FIELD_ROLES_BY_GROUP } from '@/domain/imports/columns/roles';
import { ImportFileError } from '@/domain/imports/errors';
import { readImportFile, readTable } from '@/domain/imports/readTable';
import { createCsvTables } from '@/domain/imports/tables/csvTable';
import { EMPTY_TROOP, type Troop } from '@/domain/records/troop';
import { DEFAULT_SETTINGS } from '@/domain/records/types';
import { createSnapshot } from '@/domain/sharing/createSnapshot';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
import { NOW, TODAY } from '../builders';
import { listCsvFixtures, parseRows, readFixture } from './csvText';
import { importFile } from './importText';

const FIXTURE_TEXTS = listCsvFixtures().map(readFixture);

const UNUSUAL_TEXTS = [
  ...[
    '',
    ' ',
    '"',
    ',',
    ';',
    '\n',
    '\r',
    '\uFEFF',
    '\0',
    '()',
    ', Jr.',
    '#',
    '-1',
    '1e99',
    '0.001',
    '61',
  ],
  ...['__proto__', 'constructor', '1/1/9999', '1/1/1910', '31/12/2025', '👦', 'Patrol', '(9999)'],
  ...[
    '½'.repeat(27),
    'ﷺ'.repeat(40),
    'x'.repeat(81),
    '9'.repeat(80),
    `${'x'.repeat(200)}@example.com`,
  ],
];

const mutationArbitrary = fc.record({
  type: fc.constantFrom('replaceCell', 'replaceCell', 'replaceCell', 'splice', 'truncate'),
  position: fc.nat(),
  text: fc.oneof(
    fc.constantFrom(...UNUSUAL_TEXTS),
    fc.constantFrom(...new Set(FIXTURE_TEXTS.flatMap(parseRows).flat())),
  ),
});

const importArbitrary = fc.record({
  text: fc
    .tuple(fc.constantFrom(...FIXTURE_TEXTS), fc.array(mutationArbitrary, { maxLength: 4 }))
    .map(([text, mutations]) => mutations.reduce(applyMutation, text)),
  assignments: fc.array(
    fc.tuple(fc.nat(9), fc.constantFrom(...Object.values(FIELD_ROLES_BY_GROUP).flat())),
    { maxLength: 2 },
  ),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyMutation(
  fileText: string,
  { type, position, text }: ValueOf<typeof mutationArbitrary>,
): string {
  const offset = position % (fileText.length + 1);
  if (type === 'truncate') return fileText.slice(0, offset);
  if (type === 'splice') return fileText.slice(0, offset) + text + fileText.slice(offset + 1);
  const rows = parseRows(fileText);
  const cells = rows[position % rows.length];
  cells?.splice(offset % cells.length, 1, text);
  return unparse(rows);
}

/** Returns `troop` itself when the file is refused. */
async function importOrRefuse(
  troop: Troop,
  { text, assignments }: ValueOf<typeof importArbitrary>,
): Promise<Troop> {
  try {
    const { layout } = await readImportFile(createCsvTables(text), TODAY);
    const columns = assignments.reduce(
      (result, [index, role]) => assignRole(result, index, role),
      layout.columns,
    );
    return importFile(await readTable({ ...layout, columns }, TODAY), troop, {
      origin: 'scoutbook',
    }).troop;
  } catch (error) {
    if (error instanceof ImportFileError) return troop;
    throw error;
  }
}

test('a mutated file is refused with a known error, or gives records that a backup accepts', async () => {
  await fc.assert(
    fc.asyncProperty(importArbitrary, importArbitrary, async (first, second) => {
      const troop = await importOrRefuse(await importOrRefuse(EMPTY_TROOP, first), second);

      parseSnapshot(
        JSON.stringify(createSnapshot(troop, DEFAULT_SETTINGS, { type: 'backup' }, NOW)),
      );
    }),
    { seed: 15, numRuns: 500 },
  );
});
