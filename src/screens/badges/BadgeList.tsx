import { useState } from 'react';
import type { MeritBadge } from '@/catalogue';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { SearchField } from '@/components/forms/SearchField';
import { PanelList } from '@/components/layout/PanelList';
import { ListRow } from '@/components/ui/ListRow';
import { ACTIVE_BADGES, searchBadges } from '@/domain/advancement/badgeSearch';
import { t } from '@/i18n';
import { SIZES, SPACING, type Tone } from '@/theme';
import { formatBadgeDetail } from './formatBadgeDetail';
import { NoMatchingBadges } from './NoMatchingBadges';

export const CATEGORIES = ['required', 'elective'] as const;

interface BadgeListProps {
  selectedCategory: (typeof CATEGORIES)[number];
  getAppearance: (badge: MeritBadge) => { value?: string; tone?: Tone };
  createPressHandler: (badge: MeritBadge) => () => void;
}

/** The searchable catalogue. A search covers both categories, with the selected one first. */
export function BadgeList({ selectedCategory, getAppearance, createPressHandler }: BadgeListProps) {
  const [query, setQuery] = useState('');

  const isSearching = query.trim() !== '';
  const matchingBadges = searchBadges(query);
  const categories = isSearching
    ? [...new Set([selectedCategory, ...CATEGORIES])]
    : [selectedCategory];
  const sections = categories.map((category) => ({
    key: category,
    title: isSearching ? t(`badges.${category}`) : undefined,
    data: matchingBadges.filter((badge) => badge.required === (category === 'required')),
  }));

  function renderBadgeRow(badge: MeritBadge) {
    const { value, tone } = getAppearance(badge);
    return (
      <ListRow
        title={badge.name}
        detail={formatBadgeDetail(badge)}
        value={value}
        leading={<BadgeMedallion badgeId={badge.id} tone={tone} />}
        onPress={createPressHandler(badge)}
      />
    );
  }

  return (
    <PanelList
      key={selectedCategory}
      sections={sections}
      getRowKey={(badge) => badge.id}
      renderRow={renderBadgeRow}
      minHeaderHeight={2 * SIZES.button + SPACING.screen}
      header={
        <SearchField
          label={t('badges.search', { count: ACTIVE_BADGES.length })}
          query={query}
          onChange={setQuery}
        />
      }
      emptyState={<NoMatchingBadges onClear={() => setQuery('')} />}
    />
  );
}
