import { useServices, useToday, useTroopStore } from '@/context/contexts';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { renderReportPages } from '@/reports/renderers/print/renderReportPages';
import { renderReportHtml } from '@/reports/renderers/renderReportHtml';
import { renderReportText } from '@/reports/renderers/renderReportText';
import type { Report, ReportMetadata } from '@/reports/report';
import { useAsyncAction } from './ui/useAsyncAction';
import { useFeedback } from './ui/useFeedback';

/** Emails or prints the report that `buildReport` returns. It is called only on a tap. */
export function useReportActions(buildReport: () => Report) {
  const { mail, printer } = useServices();
  const troopStore = useTroopStore();
  const today = useToday();
  const { showDialog } = useFeedback();
  const emailAction = useAsyncAction();
  // A separate lock, so that a print dialog that never reports its result cannot block email.
  const printAction = useAsyncAction();

  function getMetadata(): ReportMetadata {
    return {
      troopName: troopStore.getState().settings.troopName,
      date: formatDate(today),
      footer: t('reports.footer'),
    };
  }

  async function openComposer() {
    const report = buildReport();
    const metadata = getMetadata();
    const draft = {
      subject: joinDetails(
        metadata.troopName,
        report.subject ?? joinDetails(report.title, metadata.date),
      ),
      text: renderReportText(report, metadata),
      html: renderReportHtml(report, metadata),
    };
    if (await mail.hasAccount()) return mail.composeDraft(draft);

    const isShareConfirmed = await showDialog({
      title: t('reports.noMailAccount.title'),
      message: t('reports.noMailAccount.message'),
      confirmLabel: t('reports.noMailAccount.confirm'),
    });
    if (isShareConfirmed) await mail.shareDraft(draft);
  }

  function openPrintDialog() {
    const report = buildReport();
    return printer.printHtml(
      renderReportPages(report, getMetadata()),
      report.orientation ?? 'portrait',
    );
  }

  return {
    isBusy: emailAction.isBusy,
    emailReport: () => emailAction.runAction(openComposer),
    printReport: () => printAction.runAction(openPrintDialog),
  };
}
