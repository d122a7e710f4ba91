import { useWatch } from 'react-hook-form';
import { FormTextField, NAME_INPUT_PROPS } from '@/components/forms/FormFields';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Callout } from '@/components/ui/Callout';
import { findMergeTarget, patrolFormSchema, planPatrolRename } from '@/domain/scouts/patrolChanges';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useCommit } from '@/hooks/useCommit';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

/** Renames `patrol` for all of its members. */
export function PatrolFormScreen({ route }: RouteProps<'PatrolForm'>) {
  const { patrol } = route.params;
  const { control, handleSubmit, isDirty } = useSchemaForm(() => patrolFormSchema, { patrol });
  const mergeTarget = findMergeTarget(useTroop(), patrol, useWatch({ control, name: 'patrol' }));
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { closeScreen } = useDiscardGuard(isDirty);

  const renamePatrol = handleSubmit(async ({ patrol: newName }) => {
    const plan = await commitPlan(
      (troop, { now }) => planPatrolRename(troop, patrol, newName, now),
      () => t('scouts.patrols.renamed', { patrol, newName: mergeTarget ?? newName }),
    );
    if (plan) closeScreen();
  });

  return (
    <Screen
      title={t('scouts.patrols.rename')}
      subtitle={patrol}
      footer={<SaveButton isBusy={isSaving} onPress={renamePatrol} />}
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="patrol"
          label={t('scouts.patrols.name')}
          hint={t('scouts.patrols.nameHint')}
          {...NAME_INPUT_PROPS}
          autoFocus
        />
        {mergeTarget !== undefined && !isSaving && (
          <Callout
            tone="warning"
            title={t('scouts.patrols.mergeTitle', { patrol: mergeTarget })}
            message={t('scouts.patrols.mergeMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
