import { screen } from '@testing-library/react-native';
import { getRankRequirements } from '@/catalogue';
import { buildScout, mapIdsToDate } from '../builders';
import {
  chooseDate,
  fillField,
  getButton,
  getCheckbox,
  openReport,
  openScout,
  pressButton,
  pressCheckbox,
  pressEmailButton,
  pressRadio,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';
import type { TestServices } from '../testServices';

const ada = buildScout({
  firstName: 'Ada',
  memberId: '900000131',
  ranks: { scout: '2026-12-01' },
  badges: { chess: '2026-12-15' },
});
const nia = buildScout({ firstName: 'Nia', badges: { chess: '2026-12-15', art: '2027-01-05' } });

async function openAwards() {
  const app = await renderApp({ scouts: [ada, nia] });
  await openReport('Awards');
  return app;
}

function getPrintedHtml({ printer }: TestServices): string {
  return printer.printHtml.mock.lastCall?.[0] ?? '';
}

describe('Awards', () => {
  test('a reported award leaves Report, and can be put back from Done', async () => {
    await openAwards();
    await pressCheckbox('Ada, Chess, Dec 15, 2026, Member ID 900000131');
    await pressButton('Mark 1 reported');
    expect(getButton('Report 3')).toBeOnTheScreen();

    await selectScreenTab('Done');
    await pressRadio('Reported');
    await pressCheckbox(/^Ada, Chess/);
    await pressButton('Put 1 back in Report');

    expect(getButton('Report 4')).toBeOnTheScreen();
  });

  test('a missing member id is flagged, and can be added from its row', async () => {
    await renderApp({ scouts: [buildScout({ badges: { art: '2027-01-05' } })] });
    await openReport('Awards');
    expect(getCheckbox(/No member ID$/)).toBeOnTheScreen();

    await pressButton('Add a member ID for Maya');
    await fillField(/^Member ID/, '900000200');
    await pressButton('Save');

    expect(getCheckbox(/Member ID 900000200$/)).toBeOnTheScreen();
  });

  test('Buy selects every award of an item, and emails the counts', async () => {
    const { services } = await openAwards();
    await selectScreenTab('Buy 4');
    await pressCheckbox('Chess, 2 to buy, Ada and Nia');
    await pressButton('Mark 2 bought');

    const { text } = await pressEmailButton(services);

    expect(text).toContain('Merit badges (1 to buy)\n- [1] Art\n\n');
  });

  test('Present selects by scout up to the cutoff date, and Done keeps the result', async () => {
    const { restartApp } = await openAwards();
    await selectScreenTab('Present 4');
    await pressCheckbox('Nia, 2 awards');
    await chooseDate('Earned on or before', '2026-12-31');
    await pressButton('Mark 1 presented');

    await restartApp();
    await openReport('Awards');
    await selectScreenTab('Done');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(
      'Nia, Chess, Dec 15, 2026, Not yet in Scoutbook',
    );
  });

  test('marking all awards presented can be undone', async () => {
    await openAwards();
    await selectScreenTab('Present 4');
    await pressButton('Select all');
    await pressButton('Mark 4 presented');
    expect(screen.getByText('Nothing to present')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getButton('Present 4')).toBeOnTheScreen();
  });

  test('bag slips print for the selected scouts only', async () => {
    const { services } = await openAwards();
    await selectScreenTab('Present 4');
    await pressCheckbox('Nia, 2 awards');

    await pressButton('Print or save as PDF');
    await pressButton(/^Bag slips/);

    expect(getPrintedHtml(services).match(/Ada|Nia/g)).toEqual(['Nia']);
  });
});

describe('papers', () => {
  test('archiving offers the advancement record, and says that awards stay listed', async () => {
    const { services } = await renderApp({ scouts: [nia] });
    await openScout('Nia');
    await pressButton('Edit');
    await pressButton(/^Advancement record, Transferring/);
    await pressButton('Print or save as PDF');
    expect(getPrintedHtml(services)).toContain('Nia: advancement record');
    await pressButton('Back');

    await pressButton(/^Archive scout.*2 awards not yet presented stay in Awards/);

    await openReport('Awards');
    expect(getCheckbox(/^Nia, Art.*Archived$/)).toBeOnTheScreen();
  });

  test('Boards of review prints the records of the scouts who are ready', async () => {
    const requirementIds = getRankRequirements('tenderfoot').map(({ id }) => id);
    const ben = buildScout({
      firstName: 'Ben',
      ranks: { scout: '2026-01-01' },
      requirements: mapIdsToDate(requirementIds.slice(0, -1), '2026-12-01'),
    });
    const { services } = await renderApp({ scouts: [ada, ben] });
    await openReport('Boards of review');

    await pressButton('Print advancement records');
    await pressButton('Print 1 record');

    expect(getPrintedHtml(services)).toContain('Ben: advancement record');
  });

  test('an Eagle Scout’s page opens the worksheet', async () => {
    await renderApp({ scouts: [buildScout({ backfilledRanks: { eagle: '2026-06-01' } })] });
    await openScout('Maya');

    await pressButton(/^Eagle worksheet/);

    expect(getButton(/^Star board of review, Complete, but its date is unknown/)).toBeOnTheScreen();
  });
});
