import { File, Paths } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { applyChanges, EMPTY_TROOP } from '@/domain/records/troop';
import { buildCommitteeReport } from '@/reports/builders/committeeReport';
import { renderReportText } from '@/reports/renderers/renderReportText';
import { TODAY } from '@test/builders';
import { createSampleTroop } from '../../dev/sample/sampleTroop';
import { deviceMail } from './mail';

jest.mock('expo-mail-composer');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const draft = { subject: 'Report', text: 'Plain', html: '<p>Rich</p>' };
const htmlOptions = { subject: 'Report', body: draft.html, isHtml: true };

test('the body is HTML on iOS and plain text on Android', async () => {
  await deviceMail.composeDraft(draft);

  expect(composeAsync).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? htmlOptions : { subject: 'Report', body: draft.text },
  );
});

describe('a year’s committee report for 40 scouts', () => {
  const troop = applyChanges(EMPTY_TROOP, createSampleTroop(40, TODAY));
  const report = buildCommitteeReport(troop, { start: '2026-01-10', end: TODAY }, TODAY);
  const longDraft = {
    ...draft,
    subject: 'Troop 9/10 · Committee report',
    text: renderReportText(report, { troopName: 'Troop 9/10', date: TODAY, footer: '' }),
  };

  if (Platform.OS === 'ios') {
    test('stays in the body', async () => {
      await deviceMail.composeDraft(longDraft);

      expect(composeAsync).toHaveBeenCalledWith({ ...htmlOptions, subject: longDraft.subject });
    });
  } else {
    test.each(['composeDraft', 'shareDraft'] as const)(
      'goes from %s to the share sheet, as a file with a MIME type',
      async (methodName) => {
        await deviceMail[methodName](longDraft);

        const expectedFile = new File(Paths.cache, 'files', 'Troop-9-10-Committee-report.html');
        expect(shareAsync).toHaveBeenCalledWith(expectedFile.uri, { mimeType: 'text/html' });
        expect(expectedFile.textSync()).toBe(draft.html);
        expect(composeAsync).not.toHaveBeenCalled();
      },
    );
  }
});

test('the composer receives the recipients', async () => {
  const recipients = ['ann@example.com', 'bo@example.com'];

  await deviceMail.composeDraft({ ...draft, recipients });

  expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients }));
});
