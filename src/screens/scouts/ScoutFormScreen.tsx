import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useToday } from '@/context/contexts';
import { getFullName } from '@/domain/scouts/names';
import { getFullRoster } from '@/domain/scouts/roster';
import { getProfileFields, planScoutCreation, planScoutUpdate } from '@/domain/scouts/scoutChanges';
import {
  createScoutFormSchema,
  getScoutFormDefaults,
  type ScoutFormValues,
} from '@/domain/scouts/scoutForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useCommit } from '@/hooks/useCommit';
import { useScoutRecords, useTroop } from '@/hooks/useTroop';
import type { RouteProps } from '@/navigation/routes';
import { ScoutFormFields } from './ScoutFormFields';
import { ScoutRemovalActions } from './ScoutRemovalActions';

/** Edits the scout with `scoutId`, or adds a scout when the route has no parameters. */
export function ScoutFormScreen({ route }: RouteProps<'ScoutForm'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scoutId = route.params?.scoutId;
  const editedRecords = useScoutRecords(scoutId);
  const scout = editedRecords?.scout;
  const roster = getFullRoster(useTroop());
  // Captured at opening, so that a saved scout is not reported as its own duplicate.
  const [otherScouts] = useState(() => roster.filter((records) => records.scout.id !== scoutId));
  const { control, handleSubmit, isDirty } = useSchemaForm(
    createScoutFormSchema(useToday(), otherScouts, editedRecords),
    getScoutFormDefaults(scout),
  );
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { disableGuard, closeScreen } = useDiscardGuard(isDirty);

  async function saveScout(values: ScoutFormValues) {
    if (scoutId) {
      if (
        await commitPlan((troop, { now }) =>
          planScoutUpdate(troop, scoutId, getProfileFields(values), now),
        )
      )
        closeScreen();
      return;
    }
    const plan = await commitPlan((troop, context) => planScoutCreation(troop, values, context));
    if (plan) showCreatedScout(plan.scoutId);
  }

  function showCreatedScout(createdScoutId: string) {
    disableGuard();
    navigation.navigate(
      'Tabs',
      {
        screen: 'ScoutsTab',
        params: { screen: 'ScoutDetail', params: { scoutId: createdScoutId }, initial: false },
      },
      { pop: true },
    );
  }

  return (
    <Screen
      title={scoutId ? t('scouts.form.editTitle') : t('scouts.add')}
      subtitle={scout && getFullName(scout)}
      footer={<SaveButton isBusy={isSaving} onPress={handleSubmit(saveScout)} />}
    >
      <ScrollBody>
        <ScoutFormFields control={control} otherScouts={otherScouts} isNewScout={!scoutId} />
        {scout && (
          <ScoutRemovalActions scout={scout} handleSubmit={handleSubmit} onRemoved={closeScreen} />
        )}
      </ScrollBody>
    </Screen>
  );
}
