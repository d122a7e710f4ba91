import { SelectableRow } from '@/components/forms/SelectionRows';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { Award } from '@/domain/awards/awards';
import { formatAwardDate, formatRecipientName } from '@/formatting/awards';
import { formatAwardName } from '@/formatting/records';
import { joinDetails, joinLabelParts } from '@/formatting/text';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';

interface AwardRowProps extends ListRowProps {
  award: Award;
  selection: SelectionStore;
}

/** The checkbox of one award. Its label names the scout, the award and the date, whichever the row shows. */
export function AwardRow({ award, detail, ...rowProps }: AwardRowProps) {
  const fullDetail = joinDetails(
    detail,
    award.records.scout.archivedOn && t('scouts.archive.label'),
  );
  const label = joinLabelParts(
    formatRecipientName(award),
    formatAwardName(award),
    formatAwardDate(award),
    fullDetail,
  );
  return <SelectableRow {...rowProps} rowId={award.key} detail={fullDetail} aria-label={label} />;
}
