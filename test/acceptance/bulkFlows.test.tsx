import { screen } from '@testing-library/react-native';
import { getRankRequirements } from '@/catalogue';
import { buildScout, buildTroop, mapIdsToDate } from '../builders';
import {
  chooseDate,
  fillField,
  getButton,
  getCheckbox,
  openScout,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../interactions';
import { renderApp } from '../renderApp';
import { readStoredTroop } from '../testStore';

async function chooseRequirements(rankTitle: string, ...numbers: string[]) {
  await pressButton('Group advancement');
  await pressButton(new RegExp(`^${rankTitle},`));
  for (const number of numbers) await pressCheckbox(new RegExp(`^${rankTitle} ${number},`));
  await pressButton('Next: choose scouts');
}

async function chooseAllScouts() {
  await pressButton('Select all');
  await pressButton('Next: choose the date');
}

describe('group advancement', () => {
  test('acceptance check 3: a completion above the next rank is hidden until the rank before it is earned', async () => {
    const completedIds = getRankRequirements('second_class')
      .slice(1)
      .map(({ id }) => id);
    await renderApp({
      scouts: [
        buildScout({
          ranks: { tenderfoot: '2026-01-01' },
          requirements: mapIdsToDate(completedIds, '2026-02-01'),
        }),
      ],
    });
    await chooseRequirements('First Class', '1b');
    await chooseAllScouts();
    await chooseDate('Sign-off date', '2026-10-20');
    await pressButton('Confirm');
    await openScout('Maya');
    await pressButton('Second Class, 1 left');
    expect(screen.getByText('After Second Class')).toBeOnTheScreen();
    expect(screen.queryByText('Oct 20, 2026')).toBeNull();

    await pressButton('Second Class, 1 left');
    await pressCheckbox(/^Second Class 1a,/);
    await pressButton('Save');
    await pressButton('See what’s next');

    expect(getCheckbox(/^First Class 1b,.*Oct 20, 2026$/)).toBeChecked();
  });

  test('several requirements are completed for one patrol in one pass', async () => {
    await renderApp({ scouts: ['Otter', 'Otter', 'Wolf'].map((patrol) => buildScout({ patrol })) });

    await chooseRequirements('Scout', '4a', '4b', '5');
    await pressRadio('Otter');
    await chooseAllScouts();
    await pressButton('Confirm');

    expect(screen.getByText('6 added, 0 skipped')).toBeOnTheScreen();
  });

  test('one pass lists and saves the requirements of several ranks', async () => {
    await renderApp({ scouts: [buildScout()] });
    await pressButton('Group advancement');
    await pressButton(/^Scout,/);
    await pressCheckbox(/^Scout 4a,/);
    await pressButton('Back');
    await pressButton(/^Tenderfoot,/);
    await pressCheckbox(/^Tenderfoot 3a,/);
    await pressRadio('Second Class');
    await pressCheckbox(/^Second Class 2f,/);
    await pressButton('Next: choose scouts');
    await chooseAllScouts();
    for (const name of ['Scout 4a', 'Tenderfoot 3a', 'Second Class 2f']) {
      expect(screen.getByText(name)).toBeOnTheScreen();
    }
    await pressButton('Confirm');

    expect(screen.getByText('3 added, 0 skipped')).toBeOnTheScreen();
  });

  test('the confirm step names the scouts whose completion stays hidden', async () => {
    await renderApp({
      scouts: [
        buildScout(),
        buildScout({ firstName: 'Ben', ranks: { first_class: '2026-01-01' } }),
      ],
    });
    await chooseRequirements('Star', '2');
    await chooseAllScouts();

    expect(screen.getByText('Hidden for now: Maya')).toBeOnTheScreen();
  });

  test('the confirm step warns about a board before the time in rank is met', async () => {
    await renderApp({ scouts: [buildScout({ ranks: { first_class: '2026-10-31' } })] });
    await chooseRequirements('Star', '8');
    await chooseAllScouts();

    expect(screen.getByText(/time in rank isn’t met until Feb 28, 2027/)).toBeOnTheScreen();
  });

  test('a date before one scout’s birth names that scout and saves nothing', async () => {
    const scouts = [
      buildScout({ birthDate: '2010-01-01' }),
      buildScout({ firstName: 'Ben', birthDate: '2015-01-01' }),
    ];
    const { connection } = await renderApp({ scouts });
    await chooseRequirements('Scout', '5');
    await chooseAllScouts();
    await chooseDate('Sign-off date', '2014-01-01');
    await pressButton('Confirm');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This date is before the birth date of Ben',
    );
    expect(await readStoredTroop(connection)).toEqual(buildTroop(scouts));
  });

  test('the back button returns one step and keeps the selection', async () => {
    await renderApp({ scouts: [buildScout()] });
    await chooseRequirements('Scout', '5');
    await chooseAllScouts();
    await pressButton('Back');

    expect(getCheckbox(/^Maya,/)).toBeChecked();
  });

  test('a hidden completion can be reset', async () => {
    await renderApp({ scouts: [buildScout({ requirements: { 'star.2': '2026-01-01' } })] });
    await chooseRequirements('Star', '2');
    await pressButton('Review 1 hidden sign-off');
    await pressButton(/^Maya, Star 2/);
    await pressButton('Reset to incomplete');
    await pressButton('Back');

    expect(getCheckbox(/^Maya,/)).toBeEnabled();
  });
});

describe('bulk badge assignment', () => {
  const scouts = [
    buildScout({ badges: { cooking: '2026-05-01' } }),
    buildScout({ firstName: 'Ben' }),
    buildScout({ firstName: 'Ada' }),
  ];

  async function chooseCooking(roster = scouts) {
    const app = await renderApp({ scouts: roster });
    await openTab('Badges');
    await pressButton(/^Cooking/);
    await pressButton('Assign to scouts');
    return app;
  }

  test('the row of a holder is disabled', async () => {
    await chooseCooking();

    expect(getCheckbox('Maya, Has had it since May 1, 2026')).toBeDisabled();
  });

  test('a holder is listed after the scouts who can be chosen', async () => {
    await chooseCooking([buildScout({ firstName: 'Zoë' }), ...scouts]);

    expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName(/^Maya,/);
  });

  test('a row shows the patrol and age', async () => {
    await chooseCooking([buildScout({ patrol: 'Otter', birthDate: '2013-04-09' })]);

    expect(getCheckbox('Maya, Otter · Age 13 · Rank: none')).toBeOnTheScreen();
  });

  describe('with only a holder selected', () => {
    beforeEach(async () => {
      await chooseCooking();
      await fillField('Search 3 scouts', 'maya');
      await pressButton('Select all');
      await pressButton('Clear search');
    });

    test('Next is disabled', () => {
      expect(getButton('Next: choose the date')).toBeDisabled();
    });

    test('the selection can be cleared', async () => {
      await pressButton('Clear selection');

      expect(screen.getByText('0 selected')).toBeOnTheScreen();
    });
  });

  test('acceptance check 4: a holder is skipped and keeps the date', async () => {
    await chooseCooking();
    await chooseAllScouts();
    await pressButton('Confirm');

    expect(screen.getByText('2 added, 1 skipped')).toBeOnTheScreen();
    expect(getButton(/^Maya,.*May 1, 2026$/)).toBeOnTheScreen();
  });

  test('the date has the label of a single badge’s date', async () => {
    await chooseCooking();
    await chooseAllScouts();

    expect(getButton(/^Date earned,/)).toBeOnTheScreen();
  });

  test('Undo reverses exactly the assignment', async () => {
    const { connection } = await chooseCooking();
    await chooseAllScouts();
    await pressButton('Confirm');
    await pressButton('Undo');

    expect(await readStoredTroop(connection)).toEqual(buildTroop(scouts));
  });
});
