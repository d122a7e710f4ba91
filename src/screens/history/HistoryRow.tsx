import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Calendar from 'lucide-react-native/icons/calendar';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { Tile } from '@/components/ui/Tile';
import type { HistoryEntry } from '@/domain/history/types';
import { getCollection } from '@/domain/records/collections';
import type { ScoutRecords, Troop } from '@/domain/records/troop';
import type { WriteSummary } from '@/domain/records/types';
import { formatEntryDetail, formatEntryTitle } from '@/formatting/history';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { useUndo } from '@/hooks/useUndo';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

const SOURCE_ICONS = {
  share: Smartphone,
  backup: DatabaseBackup,
  import: FileDown,
  duplicate: Merge,
};
const COMPLETION_ICONS = { add: ListChecks, change: Calendar, remove: RotateCcw };
const RECORD_ICONS = { add: Plus, change: Pencil, remove: Trash };

function getIcon(summary: WriteSummary): LucideIcon {
  if (summary.type === 'reconciliation') return SOURCE_ICONS[summary.sourceType];
  if (summary.type === 'rank') return Award;
  if (summary.type === 'dismissal') return Split;
  return (getCollection(summary.collectionName).dateField ? COMPLETION_ICONS : RECORD_ICONS)[
    summary.operation
  ];
}

function getTone({ summary, status }: HistoryEntry): Tone {
  if (status === 'undone') return 'secondary';
  if (summary.type === 'reconciliation' || summary.type === 'dismissal') return 'info';
  return summary.operation === 'remove' ? 'secondary' : 'accent';
}

interface HistoryRowProps {
  entry: HistoryEntry;
  troop: Troop;
  /** The one scout that the entry is shown for, whose hidden completions are only counted. */
  subject: ScoutRecords | undefined;
  /** Omits the icon and stacks the buttons, which leaves the width to the title. */
  isCompact: boolean;
  onRedate?: (entry: HistoryEntry, title: string) => unknown;
}

export function HistoryRow({ entry, troop, subject, isCompact, onRedate }: HistoryRowProps) {
  const isStacked = useIsStackedLayout();
  const { showDialog } = useFeedback();
  const { undoEntry } = useUndo();
  const title = formatEntryTitle(entry, troop, subject);
  const detail = formatEntryDetail(entry, troop);

  async function confirmUndo() {
    const scoutCount = entry.scoutIds.length;
    const lines = [title, detail];
    if (scoutCount > 1) lines.push(t('history.undo.scoutCount', { count: scoutCount }));
    const isConfirmed = await showDialog({
      title: t('history.undo.confirmTitle'),
      message: t('history.undo.confirmMessage', { description: lines.join('\n') }),
      confirmLabel: t('common.undo'),
    });
    if (isConfirmed) await undoEntry(entry.id);
  }

  return (
    <ListRow
      leading={!isCompact && <Tile icon={getIcon(entry.summary)} tone={getTone(entry)} />}
      title={title}
      detail={detail}
      trailing={
        entry.status === 'undone' ? (
          <AppText variant="caption" tone="secondary">
            {t('history.statuses.undone')}
          </AppText>
        ) : (
          <Stack direction={isStacked ? 'column' : 'row'} gap="tiny" style={styles.buttons}>
            {onRedate && (
              <IconButton
                label={t('history.redate.label', { title })}
                icon={Calendar}
                onPress={() => onRedate(entry, title)}
              />
            )}
            <TextButton
              label={t('common.undo')}
              accessibilityLabel={t('history.undo.label', { title })}
              onPress={confirmUndo}
            />
          </Stack>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'center' } });
