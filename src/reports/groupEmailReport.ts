import type { RuleContext } from '@/domain/advancement/ruleContext';
import { addGroupTitle, type Report } from '@/domain/reports/report';
import type { Roster } from '@/domain/scouts/roster';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/i18n/formatters';
import { formatFirstNames, formatScoutNames } from '@/i18n/rosterFormatters';
import { buildIndividualReport } from './individualReport';

/** Concatenates the individual reports of `scouts`. */
export function buildGroupEmailReport(scouts: Roster, context: RuleContext): Report {
  return {
    title: t('reports.groupEmail.reportTitle'),
    subtitle: formatScoutNames(scouts),
    subject: t('reports.individual.subject', {
      name: formatFirstNames(scouts),
      date: formatDate(context.today),
    }),
    sections: scouts.flatMap((records) => {
      const report = buildIndividualReport(records, context);
      return addGroupTitle(joinDetails(report.title, report.subtitle), report.sections);
    }),
  };
}
