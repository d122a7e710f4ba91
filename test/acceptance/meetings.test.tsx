import { screen } from '@testing-library/react-native';
import { planScoutUpdate } from '@/domain/scouts/scoutChanges';
import { addAttendances, addPositionTerms, buildActivity } from '../activityBuilders';
import { applyPlan, buildScout, buildTroop, NOW } from '../builders';
import {
  chooseDate,
  fillField,
  getButton,
  getCheckbox,
  openReport,
  openScout,
  openTab,
  pressButton,
  pressCheckbox,
  pressEmailButton,
  pressRadio,
  queryButton,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';

const ada = buildScout({ firstName: 'Ada', patrol: 'Otter', familyEmails: 'ann@example.com' });
const ben = buildScout({ firstName: 'Ben', patrol: 'Wolf', familyEmails: 'bo@example.com' });
const eli = buildScout({ firstName: 'Eli', patrol: 'Wolf', familyEmails: 'ann@example.com' });
const scouts = [ada, ben, eli];

describe('attendance', () => {
  test('today’s meeting reopens with its attendees, and filters the meeting plan', async () => {
    await renderApp({ scouts });
    await pressButton('Attendance');
    await pressButton('Today’s meeting');
    await pressCheckbox(/^Ada,/);
    await pressButton('Save');
    await pressRadio('Whole troop');
    await pressButton('Today’s meeting');
    await pressCheckbox(/^Ben,/);
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Plan a meeting');
    await pressButton('Who came');
    await pressButton(/^Troop meeting, Jan 9, 2027 · 2 scouts/);

    expect(screen.getAllByText(/2 scouts need it\sAda and Ben/)).not.toHaveLength(0);
    expect(screen.queryByText(/Eli\b/)).toBeNull();
  });

  test('a guest at a patrol’s meeting makes Save ask who was expected', async () => {
    await renderApp({ scouts: [...scouts, buildScout({ patrol: 'Otter' })] });
    await pressButton('Attendance');
    await pressButton('Today’s meeting');
    for (const name of [/^Ada,/, /^Ben,/, /^Eli,/]) await pressCheckbox(name);
    await pressButton('Save');
    await pressRadio('Wolf patrol');

    await selectScreenTab('By scout');
    expect(getButton(/^Maya,.*No meetings logged/)).toBeOnTheScreen();
  });

  test('a move since a patrol’s meeting makes Save ask who missed it', async () => {
    const maya = buildScout({ patrol: 'Otter', createdAt: '2026-09-01T12:00:00.000Z' });
    const movePlan = planScoutUpdate(buildTroop([maya]), maya.scout.id, { patrol: 'Wolf' }, NOW);
    await renderApp({ scouts: [...scouts, applyPlan(maya, movePlan)] });
    await pressButton('Attendance');
    await pressButton('Today’s meeting');
    await pressButton('Details');
    await chooseDate('Date', '2026-12-03');
    await pressButton('Next: choose scouts');
    await pressCheckbox(/^Ben,/);
    await pressButton('Save');
    await pressRadio('Wolf patrol');
    expect(getCheckbox(/^Maya,.*Moved from Otter on Jan 9, 2027/)).not.toBeChecked();
    expect(getCheckbox(/^Eli,/)).toBeChecked();

    await pressCheckbox(/^Maya,/);
    await pressButton('Save');
    await selectScreenTab('By scout');
    expect(getButton(/^Maya,.*0 of 1 meeting/)).toBeOnTheScreen();
  });

  test('nights edited on one scout’s page leave the other attendees unchanged', async () => {
    const activities = [buildActivity({ nightCount: 2 })];
    await renderApp({
      scouts: scouts.map((records) => addAttendances(records, activities)),
      activities,
    });
    await openScout('Ada');
    await selectScreenTab('Activity');
    await pressButton(/^Campout,/);
    await pressButton('Decrease Nights');
    await pressButton('Save');
    expect(screen.getByLabelText('Night camped: 1')).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton(/^Ben,/);
    await selectScreenTab('Activity');
    expect(screen.getByLabelText('Nights camped: 2')).toBeOnTheScreen();
  });
});

describe('completions', () => {
  test('after a restart, the sheet defaults to today and offers the last date used', async () => {
    const { restartApp } = await renderApp({ scouts });
    await openScout('Ada');
    await pressCheckbox(/^Scout 1a,/);
    await chooseDate('Sign-off date', '2026-11-17');
    await pressButton('Save');
    await restartApp();
    await openScout('Ben');
    await pressCheckbox(/^Scout 1b,/);
    expect(getButton(/^Sign-off date, Today/)).toBeOnTheScreen();

    await pressButton('Last used: Nov 17, 2026');
    await pressButton('Save');
    expect(getCheckbox(/^Scout 1b,.*Nov 17, 2026$/)).toBeChecked();
  });

  test('a rank’s list can hide its completed rows', async () => {
    await renderApp({ scouts: [buildScout({ requirements: { 'scout.1a': '2026-11-17' } })] });
    await openScout('Maya');
    await pressButton('Show what’s left');

    expect(screen.queryByRole('checkbox', { name: /^Scout 1a,/ })).toBeNull();
    expect(getCheckbox(/^Scout 1b,/)).not.toBeChecked();
  });
});

describe('the roster', () => {
  test('Save and add another keeps only the patrol and the join date', async () => {
    await renderApp({ scouts });
    await openTab('Scouts');
    await pressButton('Add scout');
    await fillField('First name', 'Kai');
    await fillField('Family email', 'cy@example.com');
    await pressButton('Wolf');
    await chooseDate('Join date', '2027-01-05');
    await pressButton('Save and add another');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Family email')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Patrol')).toHaveDisplayValue('Wolf');
    expect(getButton(/^Join date, Jan 5, 2027/)).toBeOnTheScreen();
    expect(getButton('Otter')).toBeOnTheScreen();
  });

  test('archiving several scouts mentions their awards that are not presented', async () => {
    await renderApp({ scouts: [...scouts, buildScout({ badges: { chess: '2026-12-15' } })] });
    await openTab('Scouts');
    await pressButton('Select scouts');
    await pressCheckbox(/^Ada,/);
    await pressCheckbox(/^Maya,/);
    await pressButton('Archive');
    expect(screen.getByText(/1 award not yet presented/)).toBeOnTheScreen();

    await pressButton('Archive 2 scouts');
    expect(getButton('Archived scouts, 2 scouts')).toBeOnTheScreen();
  });

  test('archiving several scouts offers the advancement records of those scouts only', async () => {
    const { services } = await renderApp({ scouts });
    await openTab('Scouts');
    await pressButton('Select scouts');
    await pressCheckbox(/^Ada,/);
    await pressCheckbox(/^Eli,/);
    await pressButton('Archive');

    await pressButton(/^Print advancement records/);

    const html = services.printer.printHtml.mock.lastCall?.[0];
    expect(html?.match(/(?<=<h1>)\w+(?=: advancement record)/g)).toEqual(['Ada', 'Eli']);
  });

  test('an election cannot end a term before it started', async () => {
    const term = { positionId: 'senior_patrol_leader', startedOn: '2026-12-01' };
    await renderApp({ scouts: [addPositionTerms(ada, [term]), ben] });
    await openReport('Positions');
    await pressButton('Record an election');
    await pressButton('Senior patrol leader, Ada');
    await pressButton(/^Ben,/);
    await chooseDate('New terms start', '2026-11-30');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Ada’s term started on Dec 1, 2026/);
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('the Troop tab', () => {
  test('three scouts get a card each, with the date of the last received records', async () => {
    await renderApp({ scouts, settings: { lastReceivedAt: '2027-01-06T03:00:00.000Z' } });

    expect(screen.getAllByRole('button', { name: /steps to Scout$/ })).toHaveLength(3);
    expect(screen.getByText('Last received Jan 5, 2027')).toBeOnTheScreen();
    expect(getButton('Group advancement')).toBeOnTheScreen();
  });

  test('four scouts get no cards, and the fourth notice is collapsed', async () => {
    const maya = buildScout({ joinDate: '2027-01-05', badges: { chess: '2026-12-15' } });
    await renderApp({ scouts: [...scouts, maya] });
    expect(queryButton(/steps to Scout$/)).toBeNull();
    expect(queryButton(/^Name your troop/)).toBeNull();

    await pressButton('Show 1 more');
    expect(getButton(/^Name your troop/)).toBeOnTheScreen();
  });

  test('a named troop with a recent backup has no notices', async () => {
    await renderApp({ scouts, settings: { troopName: 'Troop 214', lastBackupAt: NOW } });

    expect(screen.queryByText('Needs you')).toBeNull();
  });
});

describe('family emails', () => {
  test('a scout’s email is addressed to the family', async () => {
    const { services } = await renderApp({ scouts });
    await openScout('Ben');

    expect((await pressEmailButton(services)).recipients).toEqual(['bo@example.com']);
  });

  test('a draft has only one family’s scouts, and the progress survives a restart', async () => {
    const { services, restartApp } = await renderApp({ scouts });
    // The composer never returns when the system kills the app.
    services.mail.composeDraft.mockReturnValueOnce(new Promise(() => undefined));
    await openReport('Email each family');
    await pressButton('Open draft');
    const [draft] = services.mail.composeDraft.mock.lastCall ?? [];
    expect(draft?.recipients).toEqual(['ann@example.com']);
    expect(draft?.text).toContain('Ada and Eli');
    expect(JSON.stringify(draft)).not.toMatch(/\bBen\b/);

    await restartApp();
    await openReport('Email each family');
    expect(screen.getByText('Next: Ben')).toBeOnTheScreen();
    await pressButton('Skip');
    expect(screen.getByText('1 of 2 opened · 1 skipped')).toBeOnTheScreen();
  });

  test('a draft that fails to open is not counted', async () => {
    const { services } = await renderApp({ scouts });
    services.mail.composeDraft.mockRejectedValueOnce(new Error('The composer is unavailable.'));
    await openReport('Email each family');
    await pressButton('Open draft');
    await pressButton('OK');

    expect(screen.getByText('0 of 2 opened')).toBeOnTheScreen();
  });
});
