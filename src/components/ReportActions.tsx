import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/domain/reports/report';
import { useReportActions } from '@/hooks/useReportActions';
import { IconButton } from './IconButton';

/** The Print and Email buttons in the header of a report screen. */
export function ReportActions({ buildReport }: { buildReport: () => Report }) {
  const { t } = useTranslation();
  const { emailReport, printReport } = useReportActions(buildReport);
  return (
    <>
      <IconButton label={t('reports.print')} icon={Printer} onPress={printReport} />
      <IconButton label={t('reports.email')} icon={Mail} onPress={emailReport} />
    </>
  );
}
