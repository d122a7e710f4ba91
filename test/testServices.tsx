import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import type { SqlConnection } from '@/database/connection';
import type { DatePickerProps } from '@/services/DeviceDatePicker';
import type { OutgoingFile, PickedFile } from '@/services/files';
import type { MailDraft } from '@/services/mail';
import type { Services } from '@/services/services';
import { NOW } from './builders';
import { FakeShareClient } from './sharing/FakeShareClient';

/** Ignores `maximumDate`, so that a test can reach the app's own validation. */
function TestDatePicker({ label, value, onChange, confirmButton }: DatePickerProps) {
  return (
    <>
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
      {confirmButton}
    </>
  );
}

const createAsyncMock = <Argument,>() => jest.fn<Promise<void>, [Argument]>().mockResolvedValue();

export function createTestServices(connection: SqlConnection) {
  return {
    openDatabase: jest.fn(() => Promise.resolve(connection)),
    getNow: jest.fn(() => new Date(NOW)),
    createId: randomUUID,
    logError: jest.fn(),
    playConfirmHaptic: jest.fn(),
    setNativeTheme: jest.fn(),
    interceptBackButton: () => () => undefined,
    openUrl: createAsyncMock<string>(),
    DatePicker: jest.fn(TestDatePicker),
    files: {
      shareFile: createAsyncMock<OutgoingFile>(),
      pickFile: jest.fn<Promise<PickedFile | null>, []>().mockResolvedValue(null),
      saveFile: jest.fn<Promise<boolean>, [OutgoingFile]>().mockResolvedValue(true),
      subscribeToOpenedFiles: jest.fn<() => void, [(uri: string) => void]>(() => jest.fn()),
      openFile: jest.fn<Promise<PickedFile>, [string]>(),
      deleteCachedFiles: jest.fn(),
    },
    mail: {
      hasAccount: jest.fn(() => Promise.resolve(true)),
      composeDraft: createAsyncMock<MailDraft>(),
      shareDraft: createAsyncMock<MailDraft>(),
    },
    printer: { printHtml: createAsyncMock<string>() },
    shareClient: new FakeShareClient(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
