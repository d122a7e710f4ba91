import type { ComponentType } from 'react';
import type { SqlConnection } from '@/database/connection';
import type { ThemePreference } from '@/domain/records/types';
import type { DatePickerProps } from './DeviceDatePicker';
import type { FileService } from './files';
import type { MailService } from './mail';
import type { Printer } from './printer';
import type { ShareClient } from './sharing/shareClient';

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export interface Services {
  openDatabase: () => Promise<SqlConnection>;
  getNow: () => Date;
  createId: () => string;
  /** Records an error that the app handled and reported to the user. */
  logError: (error: unknown) => void;
  playConfirmHaptic: () => void;
  /** Applies `preference` to native dialogs, pickers and the keyboard. */
  setNativeTheme: (preference: ThemePreference) => void;
  /** Intercepts Android's back button until the returned function is called. */
  interceptBackButton: (onPress: () => void) => () => void;
  /** Opens `url` in the phone's browser. */
  openUrl: (url: string) => Promise<unknown>;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  mail: MailService;
  printer: Printer;
  /** Null when the build has no relay address. Sharing by file still works. */
  shareClient: ShareClient | null;
}
