import { screen } from '@testing-library/react-native';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
import { buildScout } from '../builders';
import { advanceTimers, pressButton, pressCheckbox, pressRadio } from '../interactions';
import { renderApp } from '../renderApp';
import {
  downloadDisplayedShare,
  getSharedFileText,
  openSettingsRow,
} from '../sharing/sharingInteractions';

async function chooseMaya() {
  const { services } = await renderApp({
    scouts: [buildScout({ notes: 'Asthma' }), buildScout({ firstName: 'Luis' })],
  });
  await openSettingsRow('Share data');
  await pressRadio('Chosen scouts');
  await pressCheckbox(/^Maya/);
  return services;
}

test('the chosen scouts are named beside the code', async () => {
  await chooseMaya();

  await pressButton('Get a code');

  expect(screen.getByText('Sending Maya · without notes')).toBeOnTheScreen();
});

test('Back from the scout picker returns to the choice of what to send', async () => {
  await chooseMaya();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Chosen scouts' })).toBeOnTheScreen();
});

test.each([
  [false, null],
  [true, 'Asthma'],
])('with Include notes set to %s, the notes sent are %j', async (includesNotes, expectedNotes) => {
  const services = await chooseMaya();
  if (includesNotes) await pressCheckbox(/^Include notes,/);

  await pressButton('Get a code');

  expect((await downloadDisplayedShare(services)).scouts).toMatchObject([{ notes: expectedNotes }]);
});

test('a code for a second family does not include the first family’s scout', async () => {
  const services = await chooseMaya();
  await pressButton('Get a code');
  await downloadDisplayedShare(services);
  await advanceTimers(2500);

  await pressButton('Send to another phone');
  await pressCheckbox(/^Luis/);
  await pressButton('Get a code');

  expect((await downloadDisplayedShare(services)).scouts).toMatchObject([{ firstName: 'Luis' }]);
});

test('a code after a cancelled one does not include the first family’s scout', async () => {
  const services = await chooseMaya();
  await pressButton('Get a code');
  await pressButton('Cancel share');

  await pressCheckbox(/^Luis/);
  await pressButton('Get a code');

  expect((await downloadDisplayedShare(services)).scouts).toMatchObject([{ firstName: 'Luis' }]);
});

test('a file for a second family does not include the first family’s scout', async () => {
  const services = await chooseMaya();
  await pressButton('Send a file');

  await pressCheckbox(/^Luis/);
  await pressButton('Send a file');

  expect(parseSnapshot(getSharedFileText(services)).scouts).toMatchObject([{ firstName: 'Luis' }]);
});
