import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { RankTrack } from '@/components/scouts/RankTrack';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useToday } from '@/context/contexts';
import { countNextRankRequirements, getRankProgress } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatAge } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useReportActions } from '@/hooks/useReportActions';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { buildIndividualReport } from '@/reports/builders/individualReport';
import { ArchiveNotice } from './ArchiveNotice';

interface ScoutHeaderProps {
  records: ScoutRecords;
  onAddBadge: () => void;
}

export function ScoutHeader({ records, onAddBadge }: ScoutHeaderProps) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const today = useToday();
  const ruleContext = useRuleContext();
  const { emailReport, isBusy } = useReportActions(() =>
    buildIndividualReport(records, ruleContext),
  );

  const { scout } = records;
  const progress = getRankProgress(records);
  const nextRankText = progress.nextRank
    ? joinDetails(
        progress.nextRank.title,
        t('common.progressCount', countNextRankRequirements(progress)),
      )
    : t('scoutDetail.allRanksEarned');

  return (
    <TitleBanner
      title={getFullName(scout)}
      subtitle={joinDetails(
        formatAge(scout.birthDate, today),
        scout.patrol && t('scoutDetail.patrol', { patrol: scout.patrol }),
      )}
    >
      <ArchiveNotice scout={scout} />
      <Stack gap="small">
        <Stack direction="row" style={styles.ranks}>
          <RankSummary
            label={t('scoutDetail.currentRank')}
            value={progress.currentRank?.title ?? t('common.none')}
          />
          <RankSummary label={t('scoutDetail.nextRank')} value={nextRankText} isNextRank />
        </Stack>
        <RankTrack progress={progress} />
      </Stack>
      <Stack direction="row" gap="small" style={styles.actions}>
        <Button
          icon={Plus}
          label={t('scoutDetail.addBadge')}
          onPress={onAddBadge}
          style={styles.action}
        />
        <Button
          icon={FileText}
          label={t('scoutDetail.report')}
          onPress={() => navigation.navigate('IndividualReport', { scoutId: scout.id })}
          style={styles.action}
        />
        <Button
          icon={Mail}
          label={t('reports.email')}
          isBusy={isBusy}
          onPress={emailReport}
          style={styles.action}
        />
      </Stack>
    </TitleBanner>
  );
}

interface RankSummaryProps {
  label: string;
  value: string;
  isNextRank?: boolean;
}

function RankSummary({ label, value, isNextRank = false }: RankSummaryProps) {
  const align = isNextRank ? 'right' : undefined;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.rankSummary}>
      <AppText variant="caption" tone="secondary" align={align}>
        {label}
      </AppText>
      <AppText variant="section" tone={isNextRank ? 'accent' : 'default'} align={align}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ranks: { justifyContent: 'space-between' },
  rankSummary: { flexShrink: 1 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, gap: 5, paddingHorizontal: 5 },
});
