import { screen } from '@testing-library/react-native';
import { buildScout } from '../builders';
import {
  chooseDate,
  getButton,
  openReport,
  openScout,
  pressButton,
  pressCheckbox,
  pressEmailButton,
  queryButton,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';

const scouts = [
  buildScout({ firstName: 'Luis', birthDate: '2011-01-01', ranks: { star: '2025-08-18' } }),
  buildScout({ firstName: 'Ada', ranks: { star: '2025-09-01' }, badges: { chess: '2026-05-02' } }),
  buildScout({
    firstName: 'Maya',
    badges: { hiking: '2026-03-31' },
    requirements: { 'scout.5': '2026-03-01', 'scout.4b': '2026-05-10' },
  }),
];

describe('charts', () => {
  beforeEach(() => renderApp({ scouts }));

  test('acceptance check 8: the Star bar lists only Star scouts', async () => {
    await pressButton('Star, 2 scouts');

    expect(getButton(/^Luis, Star · Age 16/)).toBeOnTheScreen();
    expect(getButton(/^Ada, Star · Age unknown/)).toBeOnTheScreen();
    expect(queryButton(/^Maya,/)).toBeNull();
  });

  test('a listed scout opens an editable detail screen', async () => {
    await pressButton('Star, 2 scouts');
    await pressButton(/^Luis,/);
    await pressCheckbox(/^Life 2,/);
    await pressButton('Save');

    expect(screen.getByLabelText('Next rank: Life · 1 of 8')).toBeOnTheScreen();
  });

  test('filters combine', async () => {
    await pressButton('Age unknown, 2 scouts');
    await pressButton('Add filter');
    await pressButton('Star · 1 scout');

    expect(getButton(/^Ada,/)).toBeOnTheScreen();
    expect(queryButton(/^(Maya|Luis),/)).toBeNull();
  });

  test('removing the only filter lists everyone', async () => {
    await pressButton('Chess, 1 scout');
    await pressButton('Remove filter Chess');

    expect(screen.getByText('3 scouts')).toBeOnTheScreen();
  });
});

describe('individual report', () => {
  test('the email lists what is left and what is earned, with dates', async () => {
    const { services } = await renderApp({ scouts, settings: { troopName: 'Troop 214' } });
    await openReport('Individual report');
    await pressButton(/^Maya,/);

    const { subject, text } = await pressEmailButton(services);

    expect(subject).toBe('Troop 214 · Maya: progress as of Jan 9, 2027');
    expect(text).toContain('Left to do for Scout (16 left)');
    expect(text).toContain('Required badges still needed (12 left)');
    expect(text).toContain('- Hiking: Mar 31, 2026');
  });

  test('print sends numbered pages that name the scout', async () => {
    const { services } = await renderApp({ scouts });
    await openScout('Maya');
    await pressButton('Report');

    await pressButton('Print or save as PDF');

    expect(services.printer.printHtml).toHaveBeenCalledWith(
      expect.stringMatching(/<header><p>Maya · .*Page 1 of 1.*Left to do for Scout/),
      'portrait',
    );
  });

  test('a print dialog that never resolves does not block email', async () => {
    const { services } = await renderApp({ scouts });
    services.printer.printHtml.mockReturnValue(new Promise(() => undefined));
    await openScout('Maya');
    await pressButton('Report');
    await pressButton('Print or save as PDF');

    await pressEmailButton(services);

    expect(services.mail.composeDraft).toHaveBeenCalledTimes(1);
  });

  test('without a mail account, the share sheet is offered', async () => {
    const { services } = await renderApp({ scouts });
    services.mail.hasAccount.mockResolvedValue(false);
    await openScout('Maya');
    await pressButton('Email');
    expect(screen.getByText('No mail account set up on this device')).toBeOnTheScreen();

    await pressButton('Share another way');

    expect(services.mail.shareDraft).toHaveBeenCalledTimes(1);
  });
});

test('a group email covers only the chosen scouts', async () => {
  const { services } = await renderApp({ scouts });
  await openReport('Email a group');
  await pressCheckbox(/^Ada,/);
  await pressCheckbox(/^Maya,/);

  const { text } = await pressEmailButton(services);

  expect(text.match(/^== \w+/gm)).toEqual(['== Ada', '== Maya']);
});

describe('group report', () => {
  test('a badge drills down to its holders', async () => {
    await renderApp({ scouts });
    await openReport('Group report');
    await selectScreenTab('Badge');
    await pressButton(/^Hiking,/);

    expect(getButton(/^Maya,/)).toBeOnTheScreen();
  });

  test('a scout without completions is listed under no rank', async () => {
    const { services } = await renderApp({ scouts: [buildScout()] });
    await openReport('Group report');

    expect((await pressEmailButton(services)).text).toContain('Rank: none (1 scout)\n- Maya');
  });
});

describe('committee report', () => {
  async function chooseRange(start: string, end: string) {
    await openReport('Committee report');
    await chooseDate('Start date', start);
    await chooseDate('End date', end);
  }

  test('acceptance check 9: the email for March has only March items, dated', async () => {
    const { services } = await renderApp({ scouts });
    await chooseRange('2026-03-01', '2026-03-31');

    const { text, html } = await pressEmailButton(services);

    expect(text).toContain('- Scout 5 (Know the pocketknife safety rules): Mar 1, 2026');
    expect(text).toContain('- Maya (Hiking): Mar 31, 2026');
    expect(text + html).not.toMatch(/Chess|Scout 4b|May \d/);
  });

  test('a past range includes an archived scout', async () => {
    const { services } = await renderApp({
      scouts: [buildScout({ archivedOn: '2026-09-01', badges: { art: '2026-03-05' } })],
    });
    await chooseRange('2026-03-01', '2026-03-31');

    expect((await pressEmailButton(services)).text).toContain('- Maya (Art): Mar 5, 2026');
  });

  test('a start after the end is an error', async () => {
    await renderApp({ scouts });
    await chooseRange('2026-04-01', '2026-03-31');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The start date can’t be after the end date',
    );
    expect(queryButton('Email')).toBeNull();
  });
});
