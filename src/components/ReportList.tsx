import { useMemo, type ReactNode } from 'react';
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
  /** Defaults to opening Scout Detail. */
  onSelectScout?: (scoutId: string) => void;
}

/** Shows the totals and sections of `report` as the body of a screen. */
export function ReportList({ report, header, footer, onSelectScout }: ReportListProps) {
  const openScout = useOpenScout();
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
      footer={footer}
      sections={sections}
      getRowKey={(_row, index) => String(index)}
      renderRow={(row) => <ReportListRow row={row} onSelectScout={onSelectScout ?? openScout} />}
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
  onSelectScout,
}: {
  row: ReportRow;
  onSelectScout: (scoutId: string) => void;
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
      onPress={scoutId ? () => onSelectScout(scoutId) : undefined}
    />
  );
}
