import { Screen } from '@/components/layout/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { getHoldersByBadgeId } from '@/domain/scouts/scoutGroups';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { BadgeList, CATEGORIES } from './BadgeList';
import { PartialList } from './PartialList';
import { useBadgeTabs } from './useBadgeTabs';

export function BadgeCatalogueScreen() {
  const createLink = useCreateLink();
  const holdersByBadgeId = getHoldersByBadgeId(useActiveRoster());
  const tabProps = useBadgeTabs([...CATEGORIES, 'partial']);
  return (
    <Screen title={t('badges.title')} isTabRoot>
      <UnderlineTabs {...tabProps} />
      {tabProps.value === 'partial' ? (
        <PartialList />
      ) : (
        <BadgeList
          selectedCategory={tabProps.value}
          getAppearance={({ id }) => ({
            value: t('common.scoutCount', { count: holdersByBadgeId.get(id)?.length ?? 0 }),
          })}
          createPressHandler={({ id }) => createLink('BadgeDetail', { badgeId: id })}
        />
      )}
    </Screen>
  );
}
