import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import * as appPressable from '@/components/ui/AppPressable';
import type { ScoutRecords } from '@/domain/records/troop';
import { addAttendances, buildActivity } from '../activityBuilders';
import { addBadgeRequirements, CAMP_DATE } from '../badgeBuilders';
import { buildScout } from '../builders';
import {
  fillField,
  getButton,
  getCheckbox,
  openScout,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';

const campout = buildActivity({ nightCount: 2 });
const buildCamper = (numbers: string) =>
  addAttendances(addBadgeRequirements(buildScout(), 'camping', numbers, CAMP_DATE), [campout]);

async function openCamping(scouts: readonly ScoutRecords[]) {
  const app = await renderApp({ scouts, activities: [campout] });
  await openTab('Badges');
  await pressButton(/^Camping,/);
  return app;
}

describe('the badge of one scout', () => {
  test('two quick taps finish a partial, which then offers to be marked earned', async () => {
    const { restartApp } = await openCamping([buildCamper('1 2 3 4 5 6 7 8 9b 9c')]);
    await pressButton('Maya, Needs 9a and 10');
    fireEvent.press(getCheckbox(/^9a, .*, 2 of 20 logged nights count$/));
    await pressCheckbox(/^10,/);

    await restartApp();
    await openTab('Badges');
    await selectScreenTab('In progress');
    await pressButton('Maya, Ready for the counselor');
    await pressButton('Mark earned');
    await pressButton('Save as earned');

    expect(screen.getByText('No badges in progress')).toBeOnTheScreen();
  });

  test.each(['4', '4a'])(
    'unchecking %s by mistake and checking it again keeps its date',
    async (number) => {
      await openCamping([buildCamper('2 4')]);
      await pressButton(/^Maya,/);
      await pressRadio('All');
      const name = new RegExp(`^${number},`);

      await pressCheckbox(name);
      expect(getCheckbox(name)).not.toBeChecked();
      await pressCheckbox(name);

      expect(getCheckbox(/^4a,.*Jul 8, 2026/)).toBeChecked();
    },
  );

  test('a sign-off withdraws the Undo of the sign-off before it', async () => {
    await openCamping([buildCamper('1 2 3 4 5 6 7 8')]);
    await pressButton(/^Maya,/);
    await pressCheckbox(/^9,/);
    expect(screen.getByText('Camping 9 saved for Maya')).toBeOnTheScreen();

    await pressCheckbox(/^10,/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('switching editions says what carries over', async () => {
    await openCamping([buildCamper('2 9a')]);
    await pressButton(/^Maya,/);
    await pressButton('Details');
    await pressRadio(/2027/);

    expect(screen.getByText('1 of 2 sign-offs carry over to 2027')).toBeOnTheScreen();
    expect(screen.getByText(/^Changed or dropped in 2027: 9a\./)).toBeOnTheScreen();
    await pressButton('Save');
    expect(screen.getByText('1 of 10 done · 2027 requirements')).toBeOnTheScreen();
  });

  test('the details of an earned badge count no requirements', async () => {
    await openCamping([buildScout({ badges: { camping: CAMP_DATE } })]);
    await pressButton(/^Maya,/);
    await selectScreenTab('Badges');
    await pressButton(/^Camping,/);
    await pressButton('Requirements');

    await pressButton('Details');

    expect(screen.getByText('Requirements year')).toBeOnTheScreen();
    expect(screen.queryByText(/ done$/)).toBeNull();
  });

  test('a newly added elective is scrolled into view', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
    await renderApp({ scouts: [buildScout()] });
    await openScout('Maya');
    await pressButton('Add badge');
    await fillField(/^Search \d+ badges/, 'chess');
    await pressButton('Chess');
    await pressButton('Save as earned');

    const [list] = scrollToIndex.mock.contexts as FlatList<unknown>[];
    const index = scrollToIndex.mock.lastCall?.[0].index ?? -1;
    expect(list?.props.data?.[index]).toMatchObject({
      row: { cells: [{ badge: { id: 'chess' } }] },
    });
  });
});

test('the requirements of a badge link to its official page', async () => {
  const { services } = await openCamping([]);
  await selectScreenTab('Requirements');
  await pressButton('Open the official requirements');

  expect(screen.getByText('Camping safety')).toBeOnTheScreen();
  expect(services.openUrl).toHaveBeenCalledWith('https://www.scouting.org/merit-badges/camping/');
});

test('a class says how many of the selected scouts already earned the badge', async () => {
  await openCamping([
    buildScout({ firstName: 'Ada' }),
    buildScout({ firstName: 'Cy', badges: { camping: CAMP_DATE } }),
  ]);
  await pressButton('Run a class');
  await pressButton('Select all');

  expect(screen.getByText('2 selected\n1 already earned it')).toBeOnTheScreen();
});

describe('the chart of a class', () => {
  async function startClass() {
    const app = await openCamping([
      addAttendances(buildScout({ firstName: 'Ada', patrol: 'Otter' }), [campout]),
      buildScout({ firstName: 'Ben', patrol: 'Raven' }),
      buildScout({ firstName: 'Cy', badges: { camping: CAMP_DATE } }),
    ]);
    await pressButton('Run a class');
    await pressButton('Select all');
    await pressButton('Start a class of 2');
    return app;
  }

  test('saves a column and a cell with one date', async () => {
    await startClass();
    await pressButton(/^Whole column, 1a,/);
    await pressCheckbox(/^Ben, 1b,/);
    await pressButton('Change date');
    await fillField('Date', '2027-01-05');
    await pressButton('Use Jan 5, 2027');
    await pressButton('Save 3 sign-offs');

    expect(getCheckbox(/^Ada, 1b,/)).not.toBeChecked();
    await pressButton(/^Ben, 1a, done,/);
    expect(getCheckbox(/^1b, .*, Jan 5, 2027$/)).toBeChecked();
  });

  test('refuses a future date', async () => {
    await startClass();
    await pressButton('Change date');
    await fillField('Date', '2027-01-10');

    expect(getButton('Use Jan 10, 2027')).toBeDisabled();
  });

  test('a column and the printout cover only those who came', async () => {
    const { services } = await startClass();
    await pressButton('Who came');
    await pressButton(/^Campout,/);
    await pressButton(/^Whole column, 2,/);
    await pressButton('Print the wall chart');

    expect(getButton('Save 1 sign-off')).toBeEnabled();
    const [html] = services.printer.printHtml.mock.lastCall ?? [];
    expect(html).toContain('Ada');
    expect(html).not.toContain('Ben');
  });

  test('says when the filter hides selected cells', async () => {
    await startClass();
    await pressButton(/^Whole column, 2,/);
    await pressRadio('Otter');

    expect(screen.getByText('Includes 1 that the filter hides')).toBeOnTheScreen();
  });

  test('asks before it discards selected cells', async () => {
    await startClass();
    await pressCheckbox(/^Ada, 2,/);
    await pressButton('Back');
    await pressButton('Keep editing');
    await pressButton(/Choose a rank or badge$/);
    await pressRadio('Scout');
    await pressButton('Discard');

    expect(getCheckbox(/^Cy, 1a,/)).toBeOnTheScreen();
    expect(getButton('Save sign-offs')).toBeDisabled();
  });

  test('a tap on a cell renders no other cell', async () => {
    const renderPressable = jest.spyOn(appPressable, 'AppPressable');
    await startClass();
    renderPressable.mockClear();

    await pressCheckbox(/^Ben, 1c,/);

    const renderedCells = renderPressable.mock.calls.flatMap(
      ([props]) => /^(Ada|Ben|Whole column), [^,]+/.exec(props['aria-label'] ?? '')?.[0] ?? [],
    );
    expect(renderedCells).toEqual(['Whole column, 1a', 'Whole column, 1c', 'Ben, 1c']);
  });
});
