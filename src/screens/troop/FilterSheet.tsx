import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/Chip';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/context/contexts';
import {
  getFilterKey,
  GROUP_DIMENSIONS,
  listNonEmptyGroups,
  type ScoutFilter,
} from '@/domain/reports/scoutGroups';
import type { Roster } from '@/domain/scouts/roster';
import { joinDetails } from '@/i18n/formatters';
import { formatFilter } from '@/reports/groupReport';

interface FilterSheetProps {
  scouts: Roster;
  onSelect: (filter: ScoutFilter) => void;
  onClose: () => void;
}

/** Offers the filters that match some of `scouts`, but not all. */
export function FilterSheet({ scouts, onSelect, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const sections = GROUP_DIMENSIONS.map((dimension) => ({
    dimension,
    groups: listNonEmptyGroups(scouts, dimension, today).filter(
      (group) => group.scouts.length < scouts.length,
    ),
  })).filter(({ groups }) => groups.length > 0);

  return (
    <Sheet title={t('troop.filters.add')} onClose={onClose}>
      {sections.length === 0 && (
        <AppText tone="secondary">{t('troop.filters.noneAvailable')}</AppText>
      )}
      {sections.map(({ dimension, groups }) => (
        <Section key={dimension} title={t(`troop.filters.dimensions.${dimension}`)}>
          <ChipGroup>
            {groups.map((group) => (
              <Chip
                key={getFilterKey(group.filter)}
                label={joinDetails(
                  formatFilter(group.filter),
                  t('common.scoutCount', { count: group.scouts.length }),
                )}
                onPress={() => {
                  onSelect(group.filter);
                  onClose();
                }}
              />
            ))}
          </ChipGroup>
        </Section>
      ))}
    </Sheet>
  );
}
