import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { MERIT_BADGES, RANKS } from '@/catalogue';
import { SearchField } from '@/components/forms/SearchField';
import { PanelList } from '@/components/layout/PanelList';
import { EmptyState } from '@/components/ui/EmptyState';
import { FIELD_ROLES_BY_GROUP, type Column, type ColumnRole } from '@/domain/imports/columns/roles';
import { createSearchIndex, createSearchMatcher } from '@/domain/search';
import { t } from '@/i18n';
import { formatRole } from './formatters';
import { RadioRow } from './RadioRow';

const GROUP_NAMES = [
  'none',
  'scout',
  'rank',
  'advancement',
  'activity',
  'position',
  'badge',
] as const;

const ROLES_BY_GROUP: Record<(typeof GROUP_NAMES)[number], readonly (ColumnRole | null)[]> = {
  ...FIELD_ROLES_BY_GROUP,
  none: [null],
  rank: RANKS.map(({ code }) => ({ type: 'rank', id: code })),
  badge: MERIT_BADGES.map(({ id }) => ({ type: 'badge', id })),
};

interface ColumnRoleListProps {
  column: Column;
  onChoose: (role: ColumnRole | null) => void;
}

export function ColumnRoleList({ column, onChoose }: ColumnRoleListProps) {
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const sections = GROUP_NAMES.map((key) => ({
    key,
    title: key === 'none' ? undefined : t(`imports.columns.groups.${key}`),
    data: ROLES_BY_GROUP[key]
      .map((role) => ({ role, label: formatRole(role) }))
      .filter(({ label }) => query === '' || matchesQuery(createSearchIndex(label))),
  }));
  return (
    <PanelList
      header={<SearchField label={t('imports.columns.search')} query={query} onChange={setQuery} />}
      sections={sections}
      getRowKey={({ label }) => label}
      renderRow={({ role, label }) => (
        <RadioRow
          title={label}
          isSelected={label === formatRole(column.role)}
          onPress={() => onChoose(role)}
        />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('imports.columns.noMatch.title')}
          message={t('imports.columns.noMatch.message')}
        />
      }
    />
  );
}
