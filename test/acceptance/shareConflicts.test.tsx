import { screen } from '@testing-library/react-native';
import { SCOUT_COLLECTION_NAMES } from '@/domain/records/types';
import { createTombstone } from '@/domain/records/versions';
import { buildRecordSet, buildScout, NOW, TODAY } from '../builders';
import {
  getButton,
  getCheckbox,
  openScout,
  openTab,
  pressButton,
  pressCheckbox,
  queryButton,
} from '../interactions';
import { renderApp } from '../renderApp';
import {
  buildActivity,
  buildCompleteScout,
  buildId,
  buildSnapshot,
} from '../sharing/recordBuilders';
import { mergeByCode, openSettingsRow } from '../sharing/sharingInteractions';
import { SimulatedPhone } from '../sharing/SimulatedPhone';

describe('a share that would remove records', () => {
  /** The sender has deleted Luis, the activity and every record of Maya, and has added Ben. */
  async function openRemovals() {
    const activity = buildActivity();
    const [maya, luis] = [buildCompleteScout(activity.id), buildScout({ firstName: 'Luis' })];
    const sender = new SimulatedPhone();
    sender.commitChanges(buildRecordSet([maya, luis], [createTombstone(activity, NOW)]));
    for (const name of SCOUT_COLLECTION_NAMES) {
      sender.commitChanges({ [name]: maya[name].map((row) => createTombstone(row, NOW)) });
    }
    sender.deleteScout(luis.scout.id);
    sender.addScout(buildId(1), { firstName: 'Ben' });
    const { services } = await renderApp({ scouts: [maya, luis], activities: [activity] });
    await mergeByCode(services, sender.exportSnapshot());
  }

  test('each record is named', async () => {
    await openRemovals();

    for (const expectedText of [
      'Luis',
      'Pine Lake campout',
      'Scout 1a',
      'Cooking merit badge',
      'Hiking merit badge, in progress',
      'Cooking marked as presented',
      'Attended Pine Lake campout',
      'Scribe',
    ]) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  test('Remove removes them and merges the rest', async () => {
    await openRemovals();

    await pressButton('Remove');
    await openTab('Scouts');

    expect(queryButton(/^Luis,/)).toBeNull();
    expect(getButton(/^Maya,.*0 badges$/)).toBeOnTheScreen();
    expect(getButton(/^Ben,/)).toBeOnTheScreen();
  });

  test('Keep keeps them and merges the rest', async () => {
    await openRemovals();

    await pressButton('Keep');
    await openTab('Scouts');

    expect(getButton(/^Luis,/)).toBeOnTheScreen();
    expect(getButton(/^Maya,.*1 badge$/)).toBeOnTheScreen();
    expect(getButton(/^Ben,/)).toBeOnTheScreen();
  });

  test('Remove spares a completion that was entered while the question was open', async () => {
    const maya = buildScout({ requirements: { 'scout.1a': TODAY }, badges: { cooking: TODAY } });
    const { services } = await renderApp({ scouts: [{ ...maya, requirementCompletions: [] }] });
    await mergeByCode(services, {
      ...buildSnapshot([maya]),
      requirementCompletions: maya.requirementCompletions.map((row) => createTombstone(row, NOW)),
      badgesEarned: maya.badgesEarned.map((row) => createTombstone(row, NOW)),
    });
    await openScout('Maya');
    await pressCheckbox(/^Scout 1a,/);
    await pressButton('Save');

    await openTab('Settings');
    await pressButton('Remove');
    await openTab('Scouts');

    expect(getCheckbox(/^Scout 1a,/)).toBeChecked();
  });
});

describe('a scout typed on two phones', () => {
  async function receiveDuplicate() {
    const sender = new SimulatedPhone();
    sender.addScout(buildId(2));
    sender.completeBadge(buildId(2), 'hiking');
    const { services } = await renderApp({
      scouts: [buildScout({ id: buildId(1), badges: { cooking: TODAY } })],
    });
    await mergeByCode(services, sender.exportSnapshot());
    return { sender, services };
  }

  test('once combined, the scout also gets a later badge of the duplicate', async () => {
    const { sender, services } = await receiveDuplicate();
    await pressButton(/^Possible duplicates,/);
    for (const label of ['Combine these two', 'Combine', 'Done', 'Done']) await pressButton(label);
    sender.completeBadge(buildId(2), 'camping');

    await mergeByCode(services, sender.exportSnapshot());
    await openTab('Scouts');

    expect(getButton(/^Maya,/)).toHaveAccessibleName(/3 badges$/);
  });

  test('Settings leads back to the suggestion, and combining can be undone', async () => {
    await receiveDuplicate();
    await pressButton('Done');
    await openSettingsRow('Possible duplicates');

    for (const label of ['Combine these two', 'Combine', 'Undo', 'Back']) await pressButton(label);
    await openTab('Scouts');

    expect(screen.getAllByRole('button', { name: /^Maya,.*1 badge$/ })).toHaveLength(2);
  });
});
