import { useMemo, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useToday } from '@/context/contexts';
import { STEP_NAMES, type StepName } from '@/domain/awards/awardSteps';
import {
  countPendingAwards,
  filterByCutoff,
  getPendingAwards,
  listReversibleAwards,
} from '@/domain/awards/pendingAwards';
import type { CalendarDate } from '@/domain/dates';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { AwardReportActions } from './AwardReportActions';
import { DoneTab } from './DoneTab';
import { PresentationTab } from './PresentationTab';
import { PurchaseTab } from './PurchaseTab';
import { ReportTab } from './ReportTab';
import { StepButton } from './StepButton';
import { useAwardSelection } from './useAwardSelection';

/** Identifies a list: the awards that need a step or, on the Done tab, those that completed it. */
interface AwardView {
  stepName: StepName;
  isDone: boolean;
}

export function AwardsScreen({ route }: RouteProps<'Awards'>) {
  const troop = useTroop();
  const today = useToday();
  const pendingCounts = countPendingAwards(troop);
  const [{ stepName, isDone }, setView] = useState<AwardView>({
    stepName: route.params?.step ?? STEP_NAMES.find((name) => pendingCounts[name] > 0) ?? 'report',
    isDone: false,
  });
  const [chosenCutoff, setChosenCutoff] = useState<CalendarDate | null>(null);
  const cutoffDate = chosenCutoff ?? today;

  const awards = useMemo(() => {
    if (isDone) return listReversibleAwards(troop, stepName);
    const pendingAwards = getPendingAwards(troop)[stepName];
    return stepName === 'presentation' ? filterByCutoff(pendingAwards, cutoffDate) : pendingAwards;
  }, [cutoffDate, isDone, stepName, troop]);
  const { selection, clearSelection } = useAwardSelection(awards);
  const tabProps = { awards, selection };
  const tabName = isDone ? 'done' : stepName;

  function showView(view: AwardView) {
    if (view.stepName === stepName && view.isDone === isDone) return;
    clearSelection();
    setView(view);
  }

  return (
    <Screen
      title={t('awards.title')}
      actions={
        !isDone && awards.length > 0 && <AwardReportActions {...tabProps} stepName={stepName} />
      }
      footer={
        awards.length > 0 && (
          <StepButton
            {...tabProps}
            stepName={stepName}
            operation={isDone ? 'reverse' : 'complete'}
          />
        )
      }
    >
      <UnderlineTabs<StepName | 'done'>
        tabs={[
          ...STEP_NAMES.map((value) => ({
            value,
            label: t(`awards.${value}.tab`),
            count: pendingCounts[value],
          })),
          { value: 'done', label: t('awards.done.tab') },
        ]}
        value={tabName}
        onChange={(name) =>
          showView({ stepName: name === 'done' ? 'presentation' : name, isDone: name === 'done' })
        }
      />
      {tabName === 'report' && <ReportTab {...tabProps} />}
      {tabName === 'purchase' && <PurchaseTab {...tabProps} />}
      {tabName === 'presentation' && (
        <PresentationTab
          {...tabProps}
          cutoffDate={cutoffDate}
          onChangeCutoff={setChosenCutoff}
          laterAwardCount={pendingCounts.presentation - awards.length}
        />
      )}
      {tabName === 'done' && (
        <DoneTab
          {...tabProps}
          stepName={stepName}
          onChangeStep={(name) => showView({ stepName: name, isDone: true })}
        />
      )}
    </Screen>
  );
}
