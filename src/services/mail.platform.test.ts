import { composeAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { deviceMail, MAX_INTENT_TEXT_LENGTH } from './mail';

jest.mock('expo-mail-composer');
jest.mock('./files', () => ({
  writeOutgoingFile: ({ name }: { name: string }) => `file:///cache/${name}`,
}));

const draft = { subject: 'Report', text: 'Plain', html: '<p>Rich</p>' };
const htmlOptions = { subject: 'Report', body: draft.html, isHtml: true };

test('the body is HTML on iOS and plain text on Android', async () => {
  await deviceMail.composeDraft(draft);

  expect(composeAsync).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? htmlOptions : { subject: 'Report', body: draft.text },
  );
});

test('a long report is attached on Android only', async () => {
  await deviceMail.composeDraft({ ...draft, text: 'x'.repeat(MAX_INTENT_TEXT_LENGTH + 1) });

  const expectedOptions =
    Platform.OS === 'ios' ? htmlOptions : { attachments: ['file:///cache/trailmark-report.html'] };
  expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
});
