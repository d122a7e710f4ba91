import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { findPatrol, patrolFormSchema } from '@/domain/scouts/patrolChanges';
import type { Roster } from '@/domain/scouts/roster';
import { planScoutUpdates } from '@/domain/scouts/scoutChanges';
import { formatScoutNames } from '@/formatting/scouts';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useCommit } from '@/hooks/useCommit';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { PatrolField } from './PatrolField';

export function MoveScoutsStep({ scouts, onMoved }: { scouts: Roster; onMoved: () => void }) {
  const troop = useTroop();
  const { control, handleSubmit } = useSchemaForm(() => patrolFormSchema, { patrol: '' });
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const count = scouts.length;

  async function moveScouts(patrol: string | null) {
    const scoutIds = scouts.map(({ scout }) => scout.id);
    const plan = await commitPlan(
      (latestTroop, { now }) => planScoutUpdates(latestTroop, scoutIds, { patrol }, now),
      () =>
        patrol === null
          ? t('scouts.selection.removedFromPatrol', { count })
          : t('scouts.selection.moved', { count, patrol }),
    );
    if (plan) onMoved();
  }

  return (
    <Screen
      title={t('scouts.selection.move')}
      footer={
        <Button
          variant="primary"
          label={t('scouts.selection.moveConfirm', { count })}
          isBusy={isSaving}
          onPress={handleSubmit(({ patrol }) => moveScouts(findPatrol(troop, patrol) ?? patrol))}
        />
      }
    >
      <ScrollBody>
        <Callout title={t('common.scoutCount', { count })} message={formatScoutNames(scouts)} />
        <PatrolField control={control} name="patrol" hint={t('scouts.selection.patrolHint')} />
        {scouts.some(({ scout }) => scout.patrol !== null) && (
          <Button label={t('scouts.selection.removeFromPatrol')} onPress={() => moveScouts(null)} />
        )}
      </ScrollBody>
    </Screen>
  );
}
