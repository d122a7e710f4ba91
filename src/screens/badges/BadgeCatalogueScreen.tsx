import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { getHoldersByBadgeId } from '@/domain/scouts/scoutGroups';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';
import { BadgeList } from './BadgeList';

export function BadgeCatalogueScreen() {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const holdersByBadgeId = getHoldersByBadgeId(useActiveRoster());
  return (
    <Screen title={t('badges.title')} isTabRoot>
      <BadgeList
        getAppearance={({ id }) => ({
          value: t('common.scoutCount', { count: holdersByBadgeId.get(id)?.length ?? 0 }),
        })}
        onSelect={({ id }) => navigation.navigate('BadgeHolders', { badgeId: id })}
      />
    </Screen>
  );
}
