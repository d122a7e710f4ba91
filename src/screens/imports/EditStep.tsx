import { Screen } from '@/components/layout/Screen';
import { assignRole, type Column } from '@/domain/imports/columns/roles';
import type { ScoutMatch } from '@/domain/imports/matching/matchScouts';
import { getFullName } from '@/domain/scouts/names';
import { joinDetails } from '@/formatting/text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { ColumnRoleList } from './ColumnRoleList';
import { formatColumnName } from './formatters';
import { ScoutTargetList } from './ScoutTargetList';
import type { TableImportState } from './useTableImport';

export type EditSubject = { type: 'scout'; match: ScoutMatch } | { type: 'column'; column: Column };

interface EditStepProps {
  subject: EditSubject;
  state: TableImportState;
  onClose: () => void;
}

/** Asks who one scout of the file is, or what one column holds. */
export function EditStep({
  subject,
  state: { preview, decideScout, updateLayout },
  onClose,
}: EditStepProps) {
  const title =
    subject.type === 'scout' ? t('imports.scouts.editTitle') : t('imports.columns.editTitle');
  useAnnouncement(title);

  if (subject.type === 'scout') {
    const { imported } = subject.match;
    const rowLabel = t('imports.rowNumber', { rowNumber: imported.rowNumber });
    return (
      <Screen title={title} subtitle={joinDetails(getFullName(imported.profile), rowLabel)}>
        <ScoutTargetList
          match={subject.match}
          onChoose={(decision) => {
            decideScout(imported, decision);
            onClose();
          }}
        />
      </Screen>
    );
  }
  const { column } = subject;
  return (
    <Screen title={title} subtitle={joinDetails(formatColumnName(column), column.example)}>
      <ColumnRoleList
        column={column}
        onChoose={(role) => {
          void updateLayout({
            columns: assignRole(preview.file.layout.columns, column.index, role),
          });
          onClose();
        }}
      />
    </Screen>
  );
}
