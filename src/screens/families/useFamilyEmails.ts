import { useToday } from '@/context/contexts';
import type { FamilyEmailProgress, FamilyEmailStatus } from '@/domain/records/types';
import type { Family } from '@/domain/scouts/families';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useCommit } from '@/hooks/useCommit';
import { useReportEmail } from '@/hooks/useReportActions';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useSettings } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { buildFamilyReport } from '@/reports/builders/groupEmailReport';

/** Opens or skips the drafts of families, and stores the progress in the settings. */
export function useFamilyEmails() {
  const today = useToday();
  const ruleContext = useRuleContext();
  const progress = useSettings().familyEmailProgress;
  const { showDialog } = useFeedback();
  const { commitPlan } = useCommit();
  const { emailReport, isBusy } = useReportEmail();

  const saveProgress = (familyEmailProgress: FamilyEmailProgress | null) =>
    commitPlan(() => ({ changes: {}, settings: { familyEmailProgress } }));

  const saveStatus = ({ key }: Family, status: FamilyEmailStatus) =>
    saveProgress({
      startedOn: progress?.startedOn ?? today,
      statusByFamilyKey: { ...progress?.statusByFamilyKey, [key]: status },
    });

  async function openDraft(family: Family) {
    await emailReport(() => buildFamilyReport(family, ruleContext), {
      // Android can kill the app while the mail app is in front, so the status is stored first.
      onOpening: () => saveStatus(family, 'opened'),
      onOpenFailure: () => saveProgress(progress),
    });
  }

  async function resetProgress() {
    const isConfirmed = await showDialog({
      title: t('families.restartTitle'),
      message: t('families.restartMessage'),
      confirmLabel: t('families.restart'),
    });
    if (isConfirmed) await saveProgress(null);
  }

  return {
    progress,
    isBusy,
    openDraft,
    skipFamily: (family: Family) => saveStatus(family, 'skipped'),
    resetProgress,
  };
}
