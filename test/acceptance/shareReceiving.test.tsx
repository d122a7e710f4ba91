import { screen } from '@testing-library/react-native';
import { EMPTY_TROOP } from '@/domain/records/troop';
import { buildScout, buildTroop, TODAY } from '../builders';
import { fillField, openTab, pressButton, pressRadio, selectScreenTab } from '../interactions';
import { renderApp } from '../renderApp';
import { buildId, buildSnapshot } from '../sharing/recordBuilders';
import {
  downloadDisplayedShare,
  enterShareCode,
  getDisplayedCode,
  mergeByCode,
  openSettingsRow,
  uploadSnapshot,
} from '../sharing/sharingInteractions';
import { readStoredTroop } from '../testStore';

const EXPIRED_MESSAGE = 'Code expired, ask the sender for a new one';
const scouts = ['Ada', 'Ben', 'Eli', 'Luis', 'Noor'].map((firstName) =>
  buildScout({ firstName, badges: { cooking: TODAY } }),
);
const snapshot = buildSnapshot(scouts);

async function openPreview() {
  const app = await renderApp();
  const code = await uploadSnapshot(app.services, snapshot);
  await pressButton('Enter a share code');
  await fillField('Share code', code);
  await pressButton('Continue');
  return { ...app, shareClient: app.services.shareClient, code };
}

test('the preview shows the sender’s counts', async () => {
  await openPreview();

  expect(screen.getByLabelText('Scouts: 5')).toBeOnTheScreen();
});

test('a merge covers the tab bar', async () => {
  await openPreview();

  expect(screen.queryByTestId('tab-bar')).toBeNull();
});

test('Done returns to the first screen of the tab', async () => {
  await openPreview();
  await pressButton('Merge');

  await pressButton('Done');

  expect(screen.getByText('Scouts by rank')).toBeOnTheScreen();
});

test('acceptance check 11: a merge shows the sender’s 5 scouts', async () => {
  await openPreview();

  await pressButton('Merge');
  await pressButton('Done');
  await openTab('Scouts');

  expect(screen.getAllByRole('button', { name: /, 1 badge$/ })).toHaveLength(5);
});

test('acceptance check 11: merging again creates no duplicates', async () => {
  const { services, connection } = await renderApp({ scouts });

  await mergeByCode(services, snapshot);

  expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  expect(await readStoredTroop(connection)).toEqual(buildTroop(scouts));
});

test('acceptance check 12: a code that is 11 minutes old shows the expired message', async () => {
  const { services } = await renderApp();
  const code = await uploadSnapshot(services, snapshot);
  services.shareClient.nowMs += 11 * 60_000;

  await enterShareCode(code);

  expect(screen.getByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test('a code that expires during the preview shows the expired message', async () => {
  const { shareClient } = await openPreview();
  shareClient.nowMs += 11 * 60_000;

  await pressButton('Merge');

  expect(screen.getByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test('a malformed code is rejected without a request', async () => {
  const { services } = await renderApp();
  const previewShare = jest.spyOn(services.shareClient, 'previewShare');

  await enterShareCode('K7M');

  expect(screen.getByText(/^Check the code/)).toBeOnTheScreen();
  expect(previewShare).not.toHaveBeenCalled();
});

test('Cancel changes nothing and leaves the code usable', async () => {
  const { shareClient, connection, code } = await openPreview();

  await pressButton('Cancel');

  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
  expect((await shareClient.previewShare(code)).failure).toBeNull();
});

test('a download that timed out can be retried', async () => {
  const { shareClient } = await openPreview();
  shareClient.requestFailure = 'timeout';
  await pressButton('Merge');
  expect(screen.getByText('That took too long')).toBeOnTheScreen();

  shareClient.requestFailure = null;
  await pressButton('Merge');

  expect(screen.getByText('Merge complete')).toBeOnTheScreen();
});

describe('after a write failure in mid-merge', () => {
  async function failMerge() {
    const { connection } = await openPreview();
    connection.failStatements(/insert into "badges_earned"/);
    await pressButton('Merge');
    await pressButton('OK');
    connection.failStatements(null);
    return connection;
  }

  test('nothing is stored, and the merge succeeds without a new code', async () => {
    const connection = await failMerge();
    expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);

    await pressButton('Merge');

    expect(await readStoredTroop(connection)).toEqual(buildTroop(scouts));
  });

  test('leaving warns that the code is used up', async () => {
    await failMerge();

    await pressButton('Cancel');

    expect(screen.getByText('Leave without merging?')).toBeOnTheScreen();
  });
});

test('an invalid download changes nothing', async () => {
  const { services, connection } = await renderApp();

  await mergeByCode(services, { ...snapshot, scouts: snapshot.scouts.slice(1) });

  expect(screen.getByText('These records are damaged')).toBeOnTheScreen();
  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test('Share back preselects only the scouts received', async () => {
  const { services } = await renderApp({ scouts: [buildScout()] });
  await mergeByCode(services, snapshot);

  await pressButton('Merge');
  await pressButton(/^Share back,/);
  await pressButton('Get a code');

  expect((await downloadDisplayedShare(services)).scouts).toEqual(snapshot.scouts);
});

test('Share back sends a received scout who was combined after the merge', async () => {
  const { services } = await renderApp({ scouts: [buildScout({ id: buildId(1) })] });
  await mergeByCode(services, buildSnapshot([buildScout({ id: buildId(2) })]));
  for (const label of ['Merge', /^Possible duplicates,/, 'Combine', 'Combine', 'Back'])
    await pressButton(label);

  await pressButton(/^Share back,/);
  await pressButton('Get a code');

  expect((await downloadDisplayedShare(services)).scouts).toContainEqual(
    expect.objectContaining({ id: buildId(1), deleted: false }),
  );
});

test('Share back does not preselect a scout whom the sender deleted', async () => {
  const [maya, luis] = [buildScout(), buildScout({ firstName: 'Luis' })];
  const { services } = await renderApp({ scouts: [maya, luis] });
  await mergeByCode(
    services,
    buildSnapshot([maya, { ...luis, scout: { ...luis.scout, deleted: true } }]),
  );
  await pressRadio(/^Luis,.*Keep$/);
  await pressButton('Merge');

  await pressButton(/^Share back,/);

  expect(screen.getByText('Sending Maya')).toBeOnTheScreen();
});

test('a phone can receive while its own code stays open', async () => {
  const { services } = await renderApp({ scouts: [buildScout()] });
  await openSettingsRow('Share data');
  await pressButton('Get a code');
  const ownCode = getDisplayedCode();

  await selectScreenTab('Receive');
  await fillField('Share code', await uploadSnapshot(services, snapshot));
  for (const label of ['Continue', 'Merge', 'Merge', 'Done']) await pressButton(label);
  await selectScreenTab('Send');

  expect(getDisplayedCode()).toBe(ownCode);
});
