import { useMemo, type ReactElement, type ReactNode } from 'react';
import { listVisibleSections, type Report, type ReportRow } from '@/domain/reports/report';
import { useOpenScout } from '@/hooks/useTabNavigation';
import { BadgeMedallion } from './BadgeMedallion';
import { ListRow } from './ListRow';
import { PanelList } from './PanelList';
import { ICON_BY_RANK_CODE } from './rankIcons';
import { StatGrid } from './StatGrid';
import { Tile } from './Tile';

interface ReportListProps {
  report: Report;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

/** Shows the totals and sections of `report` as the body of a screen. */
export function ReportList({ report, header, ...listProps }: ReportListProps) {
  const sections = useMemo(
    () =>
      listVisibleSections(report).map((section, index) => ({
        ...section,
        key: String(index),
        data: section.rows,
      })),
    [report],
  );
  return (
    <PanelList
      {...listProps}
      sections={sections}
      getRowKey={(_row, index) => String(index)}
      renderRow={(row) => <ReportListRow row={row} />}
      header={
        <>
          {header}
          {report.totals && <StatGrid stats={report.totals} />}
        </>
      }
    />
  );
}

function renderLeading({ badgeId, rankCode, marker }: ReportRow): ReactNode {
  if (marker) return <Tile text={marker} tone="accent" />;
  if (badgeId) return <BadgeMedallion badgeId={badgeId} />;
  return rankCode && <Tile icon={ICON_BY_RANK_CODE[rankCode]} tone="accent" />;
}

function ReportListRow({ row }: { row: ReportRow }) {
  const openScout = useOpenScout();
  const { label, detail, value, scoutId } = row;
  return (
    <ListRow
      title={label}
      titleVariant="body"
      detail={detail}
      value={value}
      leading={renderLeading(row)}
      onPress={scoutId ? () => openScout(scoutId) : undefined}
    />
  );
}
