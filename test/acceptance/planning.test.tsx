import { fireEvent, screen } from '@testing-library/react-native';
import { getRankRequirements } from '@/catalogue';
import { addPositionTerms } from '../activityBuilders';
import { buildScout, mapIdsToDate } from '../builders';
import {
  chooseDate,
  getButton,
  getCheckbox,
  openReport,
  openScout,
  pressButton,
  pressCheckbox,
  pressEmailButton,
  pressRadio,
  queryButton,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';

const luis = addPositionTerms(
  buildScout({
    firstName: 'Luis',
    birthDate: '2009-09-14',
    backfilledRanks: { star: '2026-08-18' },
    badges: { hiking: '2026-01-01' },
  }),
  [{ startedOn: '2026-08-18' }],
);
const ben = buildScout({
  firstName: 'Ben',
  ranks: { scout: '2026-01-01' },
  requirements: mapIdsToDate(
    getRankRequirements('tenderfoot')
      .slice(0, -1)
      .map(({ id }) => id),
    '2026-12-01',
  ),
});

describe('troop notices', () => {
  test('are absent when no scout is ready or at risk', async () => {
    await renderApp({ scouts: [buildScout()] });

    expect(queryButton(/board of review|short of time/)).toBeNull();
  });

  test('the board notice leads to the candidates', async () => {
    await renderApp({ scouts: [luis, ben] });
    await pressButton('1 ready for a board of review, Ben');

    expect(getButton('Ben, Board for Tenderfoot · ready since Dec 1, 2026')).toBeOnTheScreen();
  });

  test('the deadline notice leads to the scout’s path to Eagle', async () => {
    await renderApp({ scouts: [luis, ben] });
    await pressButton(/^1 short of time for Eagle/);
    await pressButton(/^Luis, Life board of review by Mar 13, 2027/);

    expect(screen.getByText(/That is 63 days away/)).toBeOnTheScreen();
    expect(screen.getByText('Earliest Feb 18, 2027')).toBeOnTheScreen();
  });
});

describe('completion sheet', () => {
  beforeEach(async () => {
    await renderApp({ scouts: [luis] });
    await openScout('Luis');
  });

  test('warns about an early board of review and still saves it', async () => {
    await pressCheckbox(/^Life 8,/);
    expect(screen.getByText(/time in rank isn’t met until Feb 18, 2027/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(getCheckbox(/^Life 8,/)).toBeChecked();
  });

  test('explains a satisfied alternative badge', async () => {
    await selectScreenTab('Badges');
    await pressButton('Swimming, optional now');

    expect(screen.getByText(/still counts as required for Star and Life/)).toBeOnTheScreen();
  });
});

test('the individual email has the hints of open requirements', async () => {
  const { services } = await renderApp({ scouts: [luis] });
  await openScout('Luis');

  expect((await pressEmailButton(services)).text).toContain('after Star (Eligible Feb 18, 2027)');
});

test('the troop’s path to Eagle ascends by deadline, with no birth date last', async () => {
  const { services } = await renderApp({
    scouts: [ben, buildScout({ firstName: 'Ada', birthDate: '2015-01-01' }), luis],
  });
  await openReport('Path to Eagle');

  expect((await pressEmailButton(services)).text.match(/^- \w+/gm)).toEqual([
    '- Luis',
    '- Ada',
    '- Ben',
  ]);
});

test('Looking ahead, off by default, adds the review candidates and the scouts at risk', async () => {
  const { services } = await renderApp({ scouts: [luis, ben] });
  await openReport('Committee report');
  expect((await pressEmailButton(services)).text).not.toContain('Luis');

  fireEvent(screen.getByRole('switch', { name: 'Looking ahead' }), 'valueChange', true);

  expect((await pressEmailButton(services)).text).toMatch(
    /a board of review\n- Ben .*\n\nShort of time for Eagle.*\n- Luis .*\n\nPrepared/,
  );
});

test('a meeting row opens group advancement with the patrol’s scouts who need it selected', async () => {
  const completedIds = getRankRequirements('first_class')
    .map(({ id }) => id)
    .filter((id) => id !== 'first_class.3b');
  const options = {
    ranks: { second_class: '2026-01-01' },
    requirements: mapIdsToDate(completedIds, '2026-02-01'),
  };
  await renderApp({
    scouts: [
      buildScout({ ...options, patrol: 'Otter' }),
      buildScout({ ...options, firstName: 'Ada', patrol: 'Wolf' }),
    ],
  });
  await pressButton('Plan a meeting');
  await pressRadio('Otter');
  await pressButton(/^Tie timber and clove hitches/);

  expect(screen.getByText('First Class 3b')).toBeOnTheScreen();
  expect(getCheckbox(/^Maya,/)).toBeChecked();
  expect(getCheckbox(/^Ada,/)).not.toBeChecked();
});

test('Record check corrects a join date in a sheet', async () => {
  await renderApp({
    scouts: [buildScout({ joinDate: '2026-09-01', badges: { chess: '2026-03-03' } })],
  });
  await openReport('Record check');

  await pressButton(/before the join date/);
  await pressButton('The join date');
  await chooseDate('Join date', '2025-09-02');
  await pressButton('Save');

  expect(screen.getByText('No contradictions found')).toBeOnTheScreen();
});
