import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useToday } from '@/context/contexts';
import { getFullName } from '@/domain/scouts/names';
import { getFullRoster } from '@/domain/scouts/roster';
import { planScoutCreation, planScoutEdit } from '@/domain/scouts/scoutChanges';
import {
  createScoutFormSchema,
  getScoutFormDefaults,
  getStartingRankValues,
  type ScoutFormValues,
} from '@/domain/scouts/scoutForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useCommit } from '@/hooks/useCommit';
import { useScoutRecords, useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { ScoutFormFields } from './ScoutFormFields';
import { ScoutRemovalActions } from './ScoutRemovalActions';

/** The values that "Save and add another" passes to the next form. */
type RetainedValues = Pick<ScoutFormValues, 'patrol' | 'joinDate'>;

/** Edits the scout with `scoutId`, or adds scouts when the route has no parameters. */
export function ScoutFormScreen({ route }: RouteProps<'ScoutForm'>) {
  const [addedScouts, setAddedScouts] = useState<RetainedValues[]>([]);
  return (
    <ScoutForm
      key={addedScouts.length}
      scoutId={route.params?.scoutId}
      retainedValues={addedScouts.at(-1)}
      onAddAnother={(values) => setAddedScouts([...addedScouts, values])}
    />
  );
}

interface ScoutFormProps {
  scoutId: string | undefined;
  retainedValues: RetainedValues | undefined;
  onAddAnother: (values: RetainedValues) => void;
}

function ScoutForm({ scoutId, retainedValues, onAddAnother }: ScoutFormProps) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const editedRecords = useScoutRecords(scoutId);
  const scout = editedRecords?.scout;
  const roster = getFullRoster(useTroop());
  // Captured at opening, so that a saved scout is not reported as its own duplicate.
  const [otherScouts] = useState(() => roster.filter((records) => records.scout.id !== scoutId));
  const today = useToday();
  const createSchema = () => createScoutFormSchema(today, otherScouts, editedRecords);
  const { control, handleSubmit, isDirty } = useSchemaForm(createSchema, {
    ...getScoutFormDefaults(scout ?? retainedValues),
    ...getStartingRankValues(editedRecords),
  });
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { disableGuard, closeScreen } = useDiscardGuard(isDirty);

  const createScout = (values: ScoutFormValues) =>
    commitPlan((troop, context) => planScoutCreation(troop, values, context));

  async function saveScout(values: ScoutFormValues) {
    if (scoutId) {
      if (await commitPlan((troop, { now }) => planScoutEdit(troop, scoutId, values, now)))
        closeScreen();
      return;
    }
    const plan = await createScout(values);
    if (plan) showCreatedScout(plan.scoutId);
  }

  async function saveAndAddAnother(values: ScoutFormValues) {
    if (!(await createScout(values))) return;
    showToast({ message: t('common.saved', { name: getFullName(values) }) });
    onAddAnother({ patrol: values.patrol, joinDate: values.joinDate });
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
      footer={
        <ButtonRow isProportional>
          {!scoutId && (
            <Button
              label={t('scouts.form.saveAndAddAnother')}
              isDisabled={isSaving}
              onPress={handleSubmit(saveAndAddAnother)}
            />
          )}
          <SaveButton isBusy={isSaving} onPress={handleSubmit(saveScout)} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <ScoutFormFields
          control={control}
          otherScouts={otherScouts}
          editedRecords={editedRecords}
          autoFocus={retainedValues !== undefined}
        />
        {scout && (
          <ScoutRemovalActions scout={scout} handleSubmit={handleSubmit} onRemoved={closeScreen} />
        )}
      </ScrollBody>
    </Screen>
  );
}
