import type { RuleContext } from '@/domain/advancement/ruleContext';
import { listSharedEmails, type Family } from '@/domain/scouts/families';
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
    recipients: listSharedEmails(scouts),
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

export function buildFamilyReport({ scouts, emails }: Family, context: RuleContext): Report {
  const [records] = scouts;
  const report =
    records && scouts.length === 1
      ? buildIndividualReport(records, context)
      : buildGroupEmailReport(scouts, context);
  return { ...report, recipients: emails };
}
