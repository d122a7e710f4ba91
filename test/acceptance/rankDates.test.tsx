import { screen } from '@testing-library/react-native';
import { getRankRequirements } from '@/catalogue';
import { planReset } from '@/domain/advancement/completions';
import { applyPlan, buildScout, mapIdsToDate, NOW } from '../builders';
import { getOnlyScout } from '../imports/importText';
import {
  advanceTimers,
  chooseDate,
  getButton,
  openReport,
  openScout,
  pressButton,
  pressCheckbox,
  pressEmailButton,
  pressRadio,
} from '../interactions';
import { renderApp } from '../renderApp';
import { readStoredTroop } from '../testStore';

describe('saving the last requirement of a rank', () => {
  async function earnTenderfoot() {
    const completedIds = getRankRequirements('tenderfoot')
      .slice(1)
      .map(({ id }) => id);
    const scout = buildScout({
      familyEmails: 'okafor@example.com',
      ranks: { scout: '2026-06-01' },
      requirements: mapIdsToDate(completedIds, '2026-12-01'),
    });
    const app = await renderApp({ scouts: [scout] });
    await openScout('Maya');
    await pressCheckbox(/^Tenderfoot 1a,/);
    await pressButton('Save');
    return app;
  }

  test('shows the rank and drafts an email to the family', async () => {
    const { services } = await earnTenderfoot();
    expect(screen.getByText('Jan 9, 2027 · 7 months after Scout')).toBeOnTheScreen();

    await pressButton('Tell the family');

    expect(services.mail.composeDraft.mock.lastCall).toMatchObject([
      { subject: 'Maya earned Tenderfoot', recipients: ['okafor@example.com'] },
    ]);
  });

  test('can be undone from the sheet', async () => {
    await earnTenderfoot();
    await pressButton('Undo');

    expect(getButton('Tenderfoot, 1 left')).toBeOnTheScreen();
  });
});

test('an undated rank takes a date, and can be left to be presented', async () => {
  const { connection } = await renderApp({
    scouts: [buildScout({ backfilledRanks: { eagle: '2026-12-05' } })],
  });
  await openScout('Maya');
  expect(getButton('Life, Earned, date unknown')).toBeOnTheScreen();

  await pressButton('Add the date of Life');
  await chooseDate('Date earned', '2025-12-05');
  await pressCheckbox(/^Mark as already presented/);
  await pressButton('Save');

  expect(getButton('Life, Earned Dec 5, 2025')).toBeOnTheScreen();
  expect(getOnlyScout(await readStoredTroop(connection)).awardSteps).toEqual([]);
});

test('Edit corrects the starting rank after one of its requirements was reset', async () => {
  await renderApp({ scouts: [buildScout({ backfilledRanks: { eagle: '2026-12-05' } })] });
  await openScout('Maya');
  await pressButton(/^Eagle, Earned/);
  await pressCheckbox(/^Eagle 2,/);
  await pressButton('Reset to incomplete');
  await pressButton('Reset');

  await pressButton('Edit');
  await pressRadio('Star');
  await pressButton('Save');

  expect(screen.getByLabelText('Current rank: Star')).toBeOnTheScreen();
});

test('a locked rank gives the count of its hidden completions', async () => {
  const requirements = mapIdsToDate(['eagle.2', 'eagle.5'], '2026-12-05');
  await renderApp({ scouts: [buildScout({ ranks: { star: '2026-01-01' }, requirements })] });
  await openScout('Maya');
  await pressButton('Life, 8 left');

  expect(screen.getByText('2 hidden sign-offs')).toBeOnTheScreen();
});

test.each([
  ['First Class', '2026-01-15'],
  ['Second Class', '2015-06-01'],
])('Record check corrects a rank order through the date of %s', async (rankTitle, date) => {
  const backfilledRanks = { second_class: '2025-06-01', first_class: '2016-01-15' };
  await renderApp({ scouts: [buildScout({ backfilledRanks })] });
  await openReport('Record check');

  await pressButton(/^First Class is dated Jan 15, 2016, before Second Class/);
  await pressButton(`The date of ${rankTitle}`);
  await chooseDate('Date earned', date);
  await pressButton('Save');

  expect(screen.getByText('No contradictions found')).toBeOnTheScreen();
});

test('the committee report extends This month while it stays open', async () => {
  const { services } = await renderApp({
    scouts: [buildScout({ badges: { chess: '2027-01-11' } })],
  });
  await openReport('Committee report');

  jest.mocked(services.getNow).mockReturnValue(new Date('2027-01-11T20:00:00Z'));
  await advanceTimers(10_000);

  expect((await pressEmailButton(services)).text).toContain('Chess');
});

describe('a requirement whose date is unknown', () => {
  const scouts = [buildScout({ backfilledRanks: { tenderfoot: '2026-06-10' } })];

  test('shows no date in Group advancement', async () => {
    await renderApp({ scouts });
    await pressButton('Group advancement');
    await pressButton(/^Scout, 18 requirements/);
    await pressCheckbox(/^Scout 1a,/);
    await pressButton('Next: choose scouts');

    expect(screen.getByRole('checkbox', { name: 'Maya, Has it, date unknown' })).toBeDisabled();
  });

  test('opens without a date, and can take the date of the rank above', async () => {
    const unfinishedScouts = scouts.map((records) =>
      applyPlan(records, planReset(records, { type: 'requirement', id: 'scout.1b' }, NOW)),
    );
    await renderApp({ scouts: unfinishedScouts });
    await openScout('Maya');
    await pressCheckbox(/^Scout 1a,/);
    expect(getButton(/^Sign-off date, Not set/)).toBeOnTheScreen();

    await chooseDate('Sign-off date', '2026-06-10');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /^Scout 1a,.*Jun 10, 2026$/ })).toBeChecked();
  });
});
