import { useServices, useToday, useTroopStore } from '@/context/contexts';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { renderReportPages } from '@/reports/renderers/print/renderReportPages';
import { renderReportHtml } from '@/reports/renderers/renderReportHtml';
import { renderReportText } from '@/reports/renderers/renderReportText';
import type { Report, ReportMetadata } from '@/reports/report';
import type { MailDraft } from '@/services/mail';
import { useAsyncAction } from './ui/useAsyncAction';
import { useFeedback } from './ui/useFeedback';

interface DraftCallbacks {
  /** Awaited just before the draft is handed to another app. */
  onOpening?: () => Promise<unknown>;
  /** Awaited when the draft fails to open after `onOpening`. */
  onOpenFailure?: () => Promise<unknown>;
}

function useReportMetadata(): () => ReportMetadata {
  const troopStore = useTroopStore();
  const today = useToday();
  return () => ({
    troopName: troopStore.getState().settings.troopName,
    date: formatDate(today),
    footer: t('reports.footer'),
  });
}

function createDraft(report: Report, metadata: ReportMetadata): MailDraft {
  return {
    recipients: report.recipients,
    subject: joinDetails(
      metadata.troopName,
      report.subject ?? joinDetails(report.title, metadata.date),
    ),
    text: renderReportText(report, metadata),
    html: renderReportHtml(report, metadata),
  };
}

/** Opens a report in the mail composer or, without a mail account, offers the share sheet. */
export function useReportEmail() {
  const { mail } = useServices();
  const { showDialog } = useFeedback();
  const getMetadata = useReportMetadata();
  const { runAction, isBusy } = useAsyncAction();

  const confirmShare = () =>
    showDialog({
      title: t('reports.noMailAccount.title'),
      message: t('reports.noMailAccount.message'),
      confirmLabel: t('reports.noMailAccount.confirm'),
    });

  const emailReport = (buildReport: () => Report, callbacks: DraftCallbacks = {}) =>
    runAction(async () => {
      const draft = createDraft(buildReport(), getMetadata());
      const hasAccount = await mail.hasAccount();
      if (!hasAccount && !(await confirmShare())) return;
      await callbacks.onOpening?.();
      try {
        await (hasAccount ? mail.composeDraft(draft) : mail.shareDraft(draft));
      } catch (error) {
        await callbacks.onOpenFailure?.();
        throw error;
      }
    });

  return { emailReport, isBusy };
}

/** Emails or prints the report that `buildReport` returns. It is called only on a tap. */
export function useReportActions(buildReport: () => Report) {
  const { printer } = useServices();
  const getMetadata = useReportMetadata();
  const { emailReport, isBusy } = useReportEmail();
  // A separate lock, so that a print dialog that never reports its result cannot block email.
  const { runAction } = useAsyncAction();

  function openPrintDialog() {
    const report = buildReport();
    return printer.printHtml(
      renderReportPages(report, getMetadata()),
      report.orientation ?? 'portrait',
    );
  }

  return {
    isBusy,
    emailReport: () => emailReport(buildReport),
    printReport: () => runAction(openPrintDialog),
  };
}
