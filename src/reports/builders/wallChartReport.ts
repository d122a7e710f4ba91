import { flattenTree, getBadgeEdition } from '@/catalogue';
import type { CellStatus, Chart } from '@/domain/charts/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatChoice, formatEditionName } from '@/formatting/badges';
import { formatChartSubject } from '@/formatting/charts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report, ReportRow } from '../report';

const MARK_BY_STATUS: Record<CellStatus, string> = { completed: '✓', open: '', unneeded: '–' };

/** Hidden completions are counted in the label, and their cells are blank. */
function buildScoutRow(chart: Chart, records: ScoutRecords): ReportRow {
  const { statuses, completedCount, isHidden, otherEditionYear } = chart.getRow(records);
  return {
    label: joinDetails(
      getFullName(records.scout),
      otherEditionYear && formatEditionName(otherEditionYear),
      isHidden && completedCount > 0 && t('common.hiddenCount', { count: completedCount }),
    ),
    cells: statuses.map((status) => (isHidden ? '' : MARK_BY_STATUS[status])),
  };
}

function buildKeyRows({ subject, columns }: Chart): ReportRow[] {
  if (subject.type === 'rank')
    return columns.map(({ number, label }) => ({ marker: number, label }));
  return flattenTree(getBadgeEdition(subject.badgeId, subject.editionYear).requirements).map(
    (requirement) => ({
      marker: requirement.number,
      label: requirement.label,
      detail: formatChoice(requirement),
    }),
  );
}

/** `filterName` says how `scouts` were chosen, such as a patrol's name. */
export function buildWallChartReport(chart: Chart, scouts: Roster, filterName?: string): Report {
  return {
    title: t('badges.chart.reportTitle', { subject: formatChartSubject(chart.subject) }),
    subtitle: joinDetails(filterName, t('common.scoutCount', { count: scouts.length })),
    orientation: 'landscape',
    sections: [
      {
        title: t('badges.chart.tableTitle'),
        caption: chart.subject.type === 'badge' ? t('badges.chart.legend') : undefined,
        tableHeadings: [
          t('badges.chart.scoutHeading'),
          ...chart.columns.map(({ number }) => number),
        ],
        rows: scouts.map((records) => buildScoutRow(chart, records)),
      },
      { title: t('badges.chart.keyTitle'), columnCount: 2, rows: buildKeyRows(chart) },
    ],
  };
}
