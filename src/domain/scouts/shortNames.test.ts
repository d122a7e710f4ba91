import { buildScout, type ScoutOptions } from '@test/builders';
import { getShortNameByScoutId } from './shortNames';

test.each<[ScoutOptions, string[]]>([
  [{ firstName: 'Ben' }, ['Tess', 'Ben']],
  [{ nickname: 'Tessie' }, ['Tess', 'Tessie']],
  [{ firstName: 'Theresa', lastName: 'Brandt', nickname: 'Tess' }, ['Tess A.', 'Tess B.']],
  [{ lastName: 'Brandt' }, ['Tess A.', 'Tess B.']],
  [{ lastName: null }, ['Tess A.', 'Tess']],
  [{ lastName: 'Abara' }, ['Tess Adler', 'Tess Abara']],
  [{ patrol: 'Wolf' }, ['Tess Adler (Otter)', 'Tess Adler (Wolf)']],
])('two scouts who differ by %j are named %j', (fields, expectedNames) => {
  const tess = { firstName: 'Tess', lastName: 'Adler', patrol: 'Otter' };
  const roster = [buildScout(tess), buildScout({ ...tess, ...fields })];

  expect([...getShortNameByScoutId(roster).values()]).toEqual(expectedNames);
});
