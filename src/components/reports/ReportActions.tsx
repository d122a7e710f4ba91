import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useReportActions } from '@/hooks/useReportActions';
import { t } from '@/i18n';
import type { Report } from '@/reports/report';
import { IconButton } from '../ui/IconButton';

/** The Print and Email buttons in the header of a report screen. */
export function ReportActions({ buildReport }: { buildReport: () => Report }) {
  const { emailReport, printReport } = useReportActions(buildReport);
  return (
    <>
      <IconButton label={t('reports.print')} icon={Printer} onPress={printReport} />
      <IconButton label={t('reports.email')} icon={Mail} onPress={emailReport} />
    </>
  );
}
