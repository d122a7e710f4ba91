import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { RankTrack } from '@/components/scouts/RankTrack';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ContourLines } from '@/components/ui/ContourLines';
import { Stack } from '@/components/ui/Stack';
import { findRankPresentation } from '@/domain/advancement/rankBackfill';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { getPreferredName } from '@/domain/scouts/names';
import { useReportActions } from '@/hooks/useReportActions';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useUndo } from '@/hooks/useUndo';
import { t } from '@/i18n';
import { buildRankEarnedReport, formatAwardTiming } from '@/reports/builders/rankEarnedReport';
import { COMPACT_FONT_SCALE } from '@/theme';
import { RankEmblem } from './RankEmblem';
import type { EarnedRank } from './useEarnedRank';

export function RankEarnedSheet({
  records,
  award,
  entryId,
  onClose,
}: EarnedRank & { onClose: () => void }) {
  const ruleContext = useRuleContext();
  const { undoEntry, isUndoing } = useUndo();
  const { emailReport, isBusy } = useReportActions(() =>
    buildRankEarnedReport(records, award, ruleContext),
  );
  const progress = getRankProgress(records);
  const { rank } = award;
  const title = t('scoutDetail.completion.rankEarned', {
    name: getPreferredName(records.scout),
    rank: rank.title,
  });

  async function undoCompletion() {
    if ((await undoEntry(entryId)) !== null) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="primary"
            label={progress.nextRank ? t('scoutDetail.rankEarned.next') : t('common.done')}
            onPress={onClose}
          />
          <Stack direction="row" gap="small" style={styles.actions}>
            <Button
              icon={Mail}
              label={t('scoutDetail.rankEarned.email')}
              isBusy={isBusy}
              onPress={emailReport}
              style={styles.action}
            />
            <Button
              icon={Undo2}
              label={t('common.undo')}
              isBusy={isUndoing}
              onPress={undoCompletion}
              style={styles.action}
            />
          </Stack>
        </>
      }
      heading={
        <>
          <ContourLines placement="top" />
          <RankEmblem rankCode={rank.code} />
          <Stack gap="tiny">
            <AppText
              role="heading"
              variant="screenTitle"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              align="center"
            >
              {title}
            </AppText>
            <AppText tone="secondary" align="center">
              {formatAwardTiming(records, award)}
            </AppText>
          </Stack>
        </>
      }
    >
      <RankTrack progress={progress} />
      {!findRankPresentation(records, rank.code) && (
        <AppText variant="caption" tone="secondary" align="center">
          {t('scoutDetail.rankEarned.pendingAward')}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' }, action: { flexGrow: 1 } });
