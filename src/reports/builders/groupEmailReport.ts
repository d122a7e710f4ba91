import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { Roster } from '@/domain/scouts/roster';
import { formatDate } from '@/formatting/dates';
import { formatFirstNames, formatScoutNames } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { addGroupTitle, type Report } from '../report';
import { buildIndividualReport } from './individualReport';

/** Concatenates the individual reports of `scouts`. */
export function buildGroupEmailReport(scouts: Roster, context: RuleContext): Report {
  const reports = scouts.map((records) => buildIndividualReport(records, context));
  return {
    title: t('reports.groupEmail.reportTitle'),
    subtitle: formatScoutNames(scouts),
    subject: t('reports.individual.subject', {
      name: formatFirstNames(scouts),
      date: formatDate(context.today),
    }),
    sections: reports.flatMap(({ title, subtitle, sections }) =>
      addGroupTitle(joinDetails(title, subtitle), sections),
    ),
    printedParts: reports,
  };
}
