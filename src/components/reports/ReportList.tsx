import { useMemo, type ReactNode } from 'react';
import { useCreateScoutLink } from '@/hooks/useLinks';
import { listNarrowSections, type Report, type ReportRow } from '@/reports/report';
import { BadgeMedallion } from '../badges/BadgeMedallion';
import { PanelList } from '../layout/PanelList';
import { ICON_BY_RANK_CODE } from '../scouts/rankIcons';
import { ListRow } from '../ui/ListRow';
import { getMinListRowHeight } from '../ui/rowHeight';
import { StatGrid } from '../ui/StatGrid';
import { Tile } from '../ui/Tile';

const MIN_TOTALS_HEIGHT = 88;

interface ReportListProps {
  report: Report;
  header?: ReactNode;
  /** A lower bound of the height of `header`. */
  minHeaderHeight?: number;
  footer?: ReactNode;
  /** Returns the press handler of a row about a scout. Defaults to a link to Scout Detail. */
  createLink?: (scoutId: string) => () => void;
}

/** Shows the totals and sections of `report` as the body of a screen. */
export function ReportList({
  report,
  header,
  minHeaderHeight = 0,
  footer,
  createLink,
}: ReportListProps) {
  const createScoutLink = useCreateScoutLink();
  const sections = useMemo(
    () =>
      listNarrowSections(report).map((section, index) => ({
        ...section,
        key: String(index),
        data: section.rows,
      })),
    [report],
  );
  return (
    <PanelList
      footer={footer}
      minHeaderHeight={minHeaderHeight + (report.totals ? MIN_TOTALS_HEIGHT : 0)}
      minRowHeight={({ label, detail }) => getMinListRowHeight(label, detail)}
      sections={sections}
      getRowKey={(_row, index) => String(index)}
      renderRow={(row) => <ReportListRow row={row} createLink={createLink ?? createScoutLink} />}
      header={
        (header ?? report.totals) && (
          <>
            {header}
            {report.totals && <StatGrid stats={report.totals} />}
          </>
        )
      }
    />
  );
}

const TONE_BY_STATUS = {
  earned: 'success',
  required: 'info',
  next: 'warning',
  pending: 'secondary',
} as const;

function renderLeading({ badgeId, rankCode, marker, status }: ReportRow): ReactNode {
  const tone = status ? TONE_BY_STATUS[status] : 'accent';
  if (marker) return <Tile text={marker} tone={tone} />;
  if (badgeId) return <BadgeMedallion badgeId={badgeId} tone={tone} />;
  return rankCode && <Tile icon={ICON_BY_RANK_CODE[rankCode]} tone={tone} />;
}

function ReportListRow({
  row,
  createLink,
}: {
  row: ReportRow;
  createLink: (scoutId: string) => () => void;
}) {
  const { label, detail, value, scoutId } = row;
  return (
    <ListRow
      accessible
      title={label}
      titleVariant={(scoutId ?? row.badgeId ?? row.rankCode) ? 'label' : 'body'}
      detail={detail}
      value={value}
      leading={renderLeading(row)}
      onPress={scoutId ? createLink(scoutId) : undefined}
    />
  );
}
