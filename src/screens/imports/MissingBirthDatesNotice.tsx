import { Callout } from '@/components/ui/Callout';
import type { ImportPreview } from '@/domain/imports/previewImport';
import { getFullRoster } from '@/domain/scouts/roster';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';

/** Counts the scouts of an imported file who still have no birth date. */
export function MissingBirthDatesNotice({
  preview: { file, comparison },
}: {
  preview: ImportPreview;
}) {
  const count = getFullRoster(useTroop()).filter(
    ({ scout }) => scout.birthDate === null && comparison.groupByScoutId.has(scout.id),
  ).length;
  if (count === 0) return null;
  const messageKey = file.layout.isRosterReport ? 'rosterReportMessage' : 'message';
  return (
    <Callout
      tone="warning"
      title={t('imports.missingBirthDates.title', { count })}
      message={t(`imports.missingBirthDates.${messageKey}`)}
    />
  );
}
