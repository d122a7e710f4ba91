import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Printer from 'lucide-react-native/icons/printer';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBadge, getBadgeEdition, hasBadgeRequirements } from '@/catalogue';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { Screen } from '@/components/layout/Screen';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useToday } from '@/context/contexts';
import { getDefaultEditionYear } from '@/domain/badgeRequirements/attempts';
import { createChart, getDefaultBadgeSubject } from '@/domain/charts/chartSubjects';
import { joinDetails } from '@/formatting/text';
import { useCreateLink } from '@/hooks/useLinks';
import { useReportActions } from '@/hooks/useReportActions';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildWallChartReport } from '@/reports/builders/wallChartReport';
import { SPACING } from '@/theme';
import { BadgeRequirementsTab } from './BadgeRequirementsTab';
import { BadgeScoutsTab } from './BadgeScoutsTab';
import { formatBadgeDetail } from './formatBadgeDetail';

const TAB_NAMES = ['scouts', 'requirements'] as const;
const MIN_HEADER_HEIGHT = 240;

export function BadgeDetailScreen({ route }: RouteProps<'BadgeDetail'>) {
  const createLink = useCreateLink();
  const today = useToday();
  const roster = useActiveRoster();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('scouts');
  const [editionYear, setEditionYear] = useState(getDefaultEditionYear(today));
  const { badgeId } = route.params;
  const badge = getBadge(badgeId);
  const edition = hasBadgeRequirements(badgeId) ? getBadgeEdition(badgeId, editionYear) : null;

  const { printReport } = useReportActions(() => {
    const chart = createChart(
      tabName === 'scouts'
        ? getDefaultBadgeSubject(roster, badgeId, today)
        : { type: 'badge', badgeId, editionYear },
    );
    return buildWallChartReport(chart, chart.listScouts(roster));
  });

  const header = (
    <View>
      <TitleBanner
        title={badge.name}
        subtitle={joinDetails(
          badge.required ? t('badges.detail.eagleRequired') : t('badges.elective'),
          edition && t('badges.detail.requirementCount', { count: edition.requirements.length }),
          formatBadgeDetail(badge),
        )}
        leading={<BadgeMedallion badgeId={badgeId} isLarge />}
      >
        {edition && <AppText tone="secondary">{edition.summary}</AppText>}
        <ButtonRow isProportional>
          <Button
            variant="primary"
            icon={UserRoundPlus}
            label={t('badges.detail.assign')}
            style={styles.button}
            onPress={createLink('BulkBadge', { badgeId })}
          />
          {edition && (
            <Button
              icon={Grid3x3}
              label={t('badges.badgeClass.title')}
              style={styles.button}
              onPress={createLink('BadgeClass', { badgeId })}
            />
          )}
        </ButtonRow>
      </TitleBanner>
      {edition && (
        <View style={styles.tabs}>
          <UnderlineTabs
            tabs={TAB_NAMES.map((value) => ({ value, label: t(`badges.detail.tabs.${value}`) }))}
            value={tabName}
            onChange={setTabName}
          />
        </View>
      )}
    </View>
  );

  const listProps = { header, minHeaderHeight: edition ? MIN_HEADER_HEIGHT : 0 };

  return (
    <Screen
      title={t('badges.detail.title')}
      subtitle={badge.name}
      actions={
        edition && (
          <IconButton label={t('badges.chart.print')} icon={Printer} onPress={printReport} />
        )
      }
    >
      {edition && tabName === 'requirements' ? (
        <BadgeRequirementsTab edition={edition} onChangeYear={setEditionYear} {...listProps} />
      ) : (
        <BadgeScoutsTab badgeId={badgeId} roster={roster} {...listProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  tabs: { marginHorizontal: -SPACING.screen },
});
