import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { MeritBadge } from '@/catalogue';
import { TONE_BY_BADGE_STATUS } from '@/components/badges/BadgeMedallion';
import { Screen } from '@/components/layout/Screen';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { getBadgeProgress, getBadgeStatus } from '@/domain/advancement/badgeProgress';
import { findPartial } from '@/domain/badgeRequirements/attempts';
import { getDisplayName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { BadgeList, CATEGORIES } from './BadgeList';
import { useBadgeTabs } from './useBadgeTabs';

export function BadgePickerScreen({ route }: RouteProps<'BadgePicker'>) {
  const navigation = useNavigation();
  const records = useScoutRecords(route.params.scoutId);
  const [selectedBadge, setSelectedBadge] = useState<MeritBadge | null>(null);
  const tabProps = useBadgeTabs(CATEGORIES);
  if (!records) return <MissingScoutScreen title={t('scoutDetail.addBadge')} />;
  const progress = getBadgeProgress(records);

  const getAppearance = (badge: MeritBadge) => {
    const award = progress.awardByBadgeId.get(badge.id);
    return {
      tone: TONE_BY_BADGE_STATUS[getBadgeStatus(progress, badge)],
      value: award
        ? formatDate(award.earnedOn)
        : findPartial(records, badge.id) && t('badges.partial'),
    };
  };

  return (
    <Screen title={t('scoutDetail.addBadge')} subtitle={getDisplayName(records.scout)}>
      <UnderlineTabs {...tabProps} />
      <BadgeList
        selectedCategory={tabProps.value}
        getAppearance={getAppearance}
        createPressHandler={(badge) => () => setSelectedBadge(badge)}
      />
      {selectedBadge && (
        <CompletionSheet
          key={selectedBadge.id}
          records={records}
          item={{ type: 'badge', id: selectedBadge.id }}
          onClose={() => setSelectedBadge(null)}
          onCommitted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
