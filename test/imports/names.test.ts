import { hasUncertainSplit } from '@/domain/imports/matching/matchScouts';
import { buildScout, buildTroop } from '../builders';
import {
  getOnlyScout,
  getScoutByFirstName,
  importLines,
  importText,
  listScouts,
} from './importText';

function importName(name: string, firstName: string, lastName: string) {
  return importText(`Name\n${name}`, buildTroop([buildScout({ firstName, lastName })]));
}

test.each([
  ['Octavian Quillon', 'Octavian', 'Quillon', null],
  ['Quillon, Octavian J.', 'Octavian', 'Quillon', null],
  ['Octavian J. Quillon', 'Octavian', 'Quillon', null],
  ['Octavian (Tavi) Quillon', 'Octavian', 'Quillon', 'Tavi'],
  ['Eli van der Moor', 'Eli', 'van der Moor', null],
  ['Fern, Mary Jo', 'Mary Jo', 'Fern', null],
  ['Theo Thistlewood, Jr.', 'Theo', 'Thistlewood Jr.', null],
  ['Thistlewood, Jr., Theo', 'Theo', 'Thistlewood Jr.', null],
  ['Ida Pike (SPL)', 'Ida', 'Pike', null],
  ['Ida Pike - PL', 'Ida', 'Pike', null],
  ['Ida Pike*', 'Ida', 'Pike', null],
  ['Ida Pike (Scribe)', 'Ida', 'Pike', null],
  ['Ida Pike - Star', 'Ida', 'Pike', null],
  ['1. Ida Pike', 'Ida', 'Pike', null],
  ['Mary Jo Fern', 'Mary Jo', 'Fern', null],
  ['Luis Miguel de la Cruz', 'Luis Miguel', 'de la Cruz', null],
  ['T. J. Marsh', 'T. J.', 'Marsh', null],
  ['PIKE Ida', 'Ida', 'PIKE', null],
  ['DE LA CRUZ Luis Miguel', 'Luis Miguel', 'DE LA CRUZ', null],
  ['TJ Marsh', 'TJ', 'Marsh', null],
  ['Sam A.', 'Sam', 'A.', null],
  ['Maya', 'Maya', null, null],
])('the full name "%s" is split', async (name, firstName, lastName, nickname) => {
  const { troop } = await importLines('Scout Name', `"${name}"`);

  expect(listScouts(troop)).toMatchObject([{ firstName, lastName, nickname }]);
});

test('a first name column can hold the nickname', async () => {
  const { troop } = await importLines('First,Last', 'Octavian (Tavi),Quillon');

  expect(listScouts(troop)).toMatchObject([{ firstName: 'Octavian', nickname: 'Tavi' }]);
});

test('a first name column can hold full names', async () => {
  const { troop } = await importLines('First Name', 'Ida Adler', 'Remy Oakhollow');

  expect(listScouts(troop)).toMatchObject([{ lastName: 'Adler' }, { lastName: 'Oakhollow' }]);
});

test.each([
  ['Mary Jo Fern', true],
  ['Luis Miguel de la Cruz', true],
  ['Fern, Mary Jo', false],
  ['Juan de la Cruz', false],
  ['Anna van der Berg', false],
  ['John Smith Jr.', false],
  ['John Q. Smith', false],
])('the split of "%s" is offered for correction: %s', async (name, isUncertain) => {
  const { preview } = await importLines('Name', `"${name}"`);

  expect(preview.matches.map(hasUncertainSplit)).toEqual([isUncertain]);
});

describe('a name with several splits', () => {
  const TEXT = 'Name\nHana Ashgrove Pike';
  const scoutDecisions = new Map([[2, { firstName: 'Hana' }]]);

  test('takes the one that the user chooses, under the same id', async () => {
    const { id } = getOnlyScout((await importText(TEXT)).troop).scout;

    const { troop } = await importText(TEXT, undefined, { scoutDecisions });

    expect(listScouts(troop)).toMatchObject([{ id, firstName: 'Hana', lastName: 'Ashgrove Pike' }]);
  });

  test('takes the last name of a sibling in the file', async () => {
    const { troop } = await importText(`${TEXT}\nTheo Ashgrove Pike`);

    expect(listScouts(troop)).toMatchObject([{ firstName: 'Hana' }, { firstName: 'Theo' }]);
  });

  test('takes the last name of a sibling on the phone', async () => {
    const { troop } = await importName('Hana Ashgrove Pike', 'Theo', 'Ashgrove-Pike');

    expect(getScoutByFirstName(troop, 'Hana').scout.lastName).toBe('Ashgrove Pike');
  });

  test.each([
    ['Mary Jo', 'Fern'],
    ['Mary', 'Jo Fern'],
  ])('is the stored %s / %s, without a difference', async (firstName, lastName) => {
    const { preview, differences } = await importName('Mary Jo Fern', firstName, lastName);

    expect(preview.matches).toMatchObject([{ basis: 'name', target: { firstName } }]);
    expect(differences).toEqual([]);
  });
});

test.each([
  ['Mary Jo Fern', 'Mary', 'Fern'],
  ['Samuel García López', 'Sam', 'García López'],
  ['Juan García López', 'Juan', 'García'],
  ['Hana Ashgrove-Pike', 'Hana', 'Pike'],
  ['Pike Ida', 'Ida', 'Pike'],
  ['Ben K.', 'Ben', 'Kestrel'],
  ['Ben Kestrel', 'Ben', 'K.'],
])('the user is asked whether "%s" is %s / %s', async (name, firstName, lastName) => {
  const { preview } = await importName(name, firstName, lastName);

  expect(preview.matches).toMatchObject([{ target: null, candidates: [{ firstName }] }]);
});

test.each(['Ida Pike, Remy Oakhollow', 'Ida, Remy, Tavi'])(
  '"%s" is not one scout',
  async (cell) => {
    const { preview } = await importLines('Scouts', `"${cell}"`);

    expect(preview.matches).toMatchObject([{ isIncluded: false }]);
  },
);

test('one name in two patrols is two scouts', async () => {
  const { troop } = await importLines(
    'Name,Patrol,Badge,Date',
    'Ben Oakhollow,Otter,Art,7/6/2026',
    'Ben Oakhollow,Falcon,Chess,7/6/2026',
  );

  expect(listScouts(troop)).toHaveLength(2);
});
