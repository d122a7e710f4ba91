import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/context/contexts';
import type { Roster } from '@/domain/scouts/roster';
import {
  getFilterKey,
  GROUP_DIMENSIONS,
  listNonEmptyGroups,
  type ScoutFilter,
} from '@/domain/scouts/scoutGroups';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { formatFilter } from '@/reports/builders/groupReport';

interface FilterSheetProps {
  scouts: Roster;
  onSelect: (filter: ScoutFilter) => void;
  onClose: () => void;
}

/** Offers the filters that match some of `scouts`, but not all. */
export function FilterSheet({ scouts, onSelect, onClose }: FilterSheetProps) {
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
