import { composeAsync, isAvailableAsync, type MailComposerOptions } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';
import { shareFile } from './outgoingFiles';

export interface MailDraft {
  /** Only the composer uses them; the share sheet takes none. */
  recipients?: string[];
  subject: string;
  text: string;
  html: string;
}

export interface MailService {
  /** Android reports only whether a mail app is installed. */
  hasAccount: () => Promise<boolean>;
  composeDraft: (draft: MailDraft) => Promise<void>;
  /** Offers `draft` through the system share sheet, which needs no mail account. */
  shareDraft: (draft: MailDraft) => Promise<void>;
}

/** Android passes the body in an intent, and intents share a 1 MB transaction buffer. */
const MAX_INTENT_TEXT_LENGTH = 50_000;

function exceedsIntentLimit({ text }: MailDraft): boolean {
  return Platform.OS === 'android' && text.length > MAX_INTENT_TEXT_LENGTH;
}

const MAX_FILE_NAME_LENGTH = 60;

/** The share sheet takes no subject, so the file is named after it. */
function shareAsAttachment({ subject, html }: MailDraft): Promise<void> {
  const baseName = subject.slice(0, MAX_FILE_NAME_LENGTH).replace(/[^\p{L}\p{N}]+/gu, '-');
  return shareFile({ name: `${baseName}.html`, mimeType: 'text/html', text: html });
}

/** The composer takes one body, and Android mail apps strip most HTML. */
function createBodyOptions({ text, html }: MailDraft): MailComposerOptions {
  return Platform.OS === 'ios' ? { body: html, isHtml: true } : { body: text };
}

export const deviceMail: MailService = {
  hasAccount: isAvailableAsync,

  async composeDraft(draft) {
    // The composer's own attachment intent has no MIME type, so some phones offer no app for it.
    if (exceedsIntentLimit(draft)) await shareAsAttachment(draft);
    else
      await composeAsync({
        recipients: draft.recipients,
        subject: draft.subject,
        ...createBodyOptions(draft),
      });
  },

  async shareDraft(draft) {
    const { subject, text } = draft;
    if (exceedsIntentLimit(draft)) await shareAsAttachment(draft);
    else await Share.share({ title: subject, message: text }, { subject });
  },
};
