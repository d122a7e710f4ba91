import Users from 'lucide-react-native/icons/users';
import { PanelList } from '@/components/layout/PanelList';
import { EmptyState } from '@/components/ui/EmptyState';
import { groupBy } from '@/domain/arrays';
import { NEW_SCOUT, type ScoutMatch } from '@/domain/imports/matching/matchScouts';
import { listUnansweredMatches } from '@/domain/imports/previewImport';
import { t } from '@/i18n';
import { MatchQuestionRow, MatchRow } from './MatchRows';
import type { TableImportState } from './useTableImport';

const SECTION_KEYS = ['questions', 'doubtful', 'deleted', 'new', 'matched'] as const;

/** Unticking a row, or answering its question, does not move it to another section. */
function getSectionKey({
  imported,
  target,
  candidates,
}: ScoutMatch): (typeof SECTION_KEYS)[number] {
  if (candidates.length > 0) return 'questions';
  if (imported.exclusionReason) return 'doubtful';
  if (target === NEW_SCOUT) return imported.nameSplits.length > 0 ? 'doubtful' : 'new';
  return target?.deleted ? 'deleted' : 'matched';
}

interface ScoutsTabProps {
  state: TableImportState;
  onEdit: (match: ScoutMatch) => void;
}

export function ScoutsTab({ state, onEdit }: ScoutsTabProps) {
  const { preview } = state;
  const matchesBySection = groupBy(preview.matches, getSectionKey);
  const unansweredCount = listUnansweredMatches(preview).length;
  const sections = SECTION_KEYS.map((key) => {
    const data = matchesBySection.get(key) ?? [];
    const caption =
      key === 'questions' && unansweredCount > 0
        ? t('imports.scouts.unanswered', { count: unansweredCount })
        : t(key === 'doubtful' ? 'imports.sheets.rowCount' : 'common.scoutCount', {
            count: data.length,
          });
    return { key, title: t(`imports.scouts.sections.${key}`), caption, data };
  });

  return (
    <PanelList
      sections={sections}
      getRowKey={({ imported }) => String(imported.rowNumber)}
      renderRow={(match) => {
        const Row = match.candidates.length > 0 ? MatchQuestionRow : MatchRow;
        return <Row match={match} state={state} onEdit={() => onEdit(match)} />;
      }}
      emptyState={
        <EmptyState
          icon={Users}
          title={t('imports.scouts.empty.title')}
          message={t('imports.scouts.empty.message')}
        />
      }
    />
  );
}
