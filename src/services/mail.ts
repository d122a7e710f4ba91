import { composeAsync, isAvailableAsync, type MailComposerOptions } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';
import { t } from '@/i18n';
import { deviceFiles, writeOutgoingFile, type OutgoingFile } from './files';

export interface MailDraft {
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
export const MAX_INTENT_TEXT_LENGTH = 50_000;

function exceedsIntentLimit({ text }: MailDraft): boolean {
  return Platform.OS === 'android' && text.length > MAX_INTENT_TEXT_LENGTH;
}

function createAttachment({ html }: MailDraft): OutgoingFile {
  return { name: 'trailmark-report.html', mimeType: 'text/html', text: html };
}

/** The composer takes one body, and Android mail apps strip most HTML. */
function createBodyOptions(draft: MailDraft): MailComposerOptions {
  if (Platform.OS === 'ios') return { body: draft.html, isHtml: true };
  if (!exceedsIntentLimit(draft)) return { body: draft.text };
  return {
    body: t('reports.attachmentBody', { subject: draft.subject }),
    attachments: [writeOutgoingFile(createAttachment(draft))],
  };
}

export const deviceMail: MailService = {
  hasAccount: isAvailableAsync,

  async composeDraft(draft) {
    await composeAsync({ subject: draft.subject, ...createBodyOptions(draft) });
  },

  async shareDraft(draft) {
    const { subject, text } = draft;
    if (exceedsIntentLimit(draft)) await deviceFiles.shareFile(createAttachment(draft));
    else await Share.share({ title: subject, message: text }, { subject });
  },
};
