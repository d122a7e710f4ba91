import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { PanelList } from '@/components/layout/PanelList';
import { EmptyState } from '@/components/ui/EmptyState';
import { getPartialsByBadge, type BadgeAttempt } from '@/domain/badgeRequirements/attempts';
import { memoizeByReference } from '@/domain/memoize';
import { getDisplayName } from '@/domain/scouts/names';
import { createSearchIndex, createSearchMatcher } from '@/domain/search';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { NoMatchingBadges } from './NoMatchingBadges';
import { PartialRow } from './PartialRow';

const getSearchIndex = memoizeByReference(({ scout, badge }: BadgeAttempt) =>
  createSearchIndex(`${getDisplayName(scout)} ${badge.name}`),
);
const getRowKey = ({ scout }: BadgeAttempt) => scout.id;
const renderRow = (partial: BadgeAttempt) => <PartialRow partial={partial} />;

/** The partials of the whole troop, by badge. */
export function PartialList() {
  const partialsByBadge = getPartialsByBadge(useActiveRoster());
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const sections = Array.from(partialsByBadge, ([badge, partials]) => {
    const data = query
      ? partials.filter((partial) => matchesQuery(getSearchIndex(partial)))
      : partials;
    const caption = t('common.scoutCount', { count: data.length });
    return { key: badge.id, title: badge.name, caption, data };
  });
  const hasPartials = sections.length > 0;
  return (
    <PanelList
      sections={sections}
      getRowKey={getRowKey}
      renderRow={renderRow}
      minHeaderHeight={2 * SIZES.button + SPACING.screen}
      header={
        hasPartials && (
          <SearchField label={t('badges.partials.search')} query={query} onChange={setQuery} />
        )
      }
      emptyState={
        hasPartials ? (
          <NoMatchingBadges onClear={() => setQuery('')} />
        ) : (
          <EmptyState
            icon={CircleDashed}
            title={t('badges.partials.emptyTitle')}
            message={t('badges.partials.emptyMessage')}
          />
        )
      }
    />
  );
}
