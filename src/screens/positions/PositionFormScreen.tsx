import Trash from 'lucide-react-native/icons/trash';
import { FormDateField } from '@/components/forms/FormFields';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import {
  createPositionFormSchema,
  endTermAtArchiving,
  planPositionDeletion,
  planPositionSave,
} from '@/domain/activities/positionTerms';
import { getFullName } from '@/domain/scouts/names';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useScoutCommit } from '@/hooks/useScoutCommit';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { PositionField } from './PositionField';

/** Edits the term with `termId`, or adds a term when it is absent. */
export function PositionFormScreen({ route }: RouteProps<'PositionForm'>) {
  const today = useToday();
  const { scoutId, termId } = route.params;
  const records = useScoutRecords(scoutId);
  const term = records?.positionTerms.find(({ id }) => id === termId);
  const { control, handleSubmit, isDirty } = useSchemaForm(
    () => createPositionFormSchema(today, records?.scout.birthDate ?? null),
    {
      positionId: term?.positionId ?? '',
      startedOn: term?.startedOn ?? today,
      endedOn: records && term ? endTermAtArchiving(term, records.scout).endedOn : null,
    },
  );
  const { closeScreen } = useDiscardGuard(isDirty);
  const { commitAndClose, isSaving } = useScoutCommit(scoutId, closeScreen);

  const name = records ? getFullName(records.scout) : '';
  const item = t('activities.position.label');
  const saveTerm = handleSubmit((values) =>
    commitAndClose(
      (latestRecords, context) => planPositionSave(latestRecords, termId, values, context),
      t('common.savedForScout', { item, name }),
    ),
  );
  const deleteTerm = (id: string) =>
    commitAndClose(
      (latestRecords, { now }) => planPositionDeletion(latestRecords, id, now),
      t('common.deletedForScout', { item, name }),
    );

  return (
    <Screen
      title={term ? t('activities.position.editTitle') : t('activities.position.add')}
      subtitle={name}
      footer={<SaveButton isBusy={isSaving} onPress={saveTerm} />}
    >
      <ScrollBody>
        <PositionField control={control} />
        <FormDateField
          control={control}
          name="startedOn"
          label={t('activities.position.startedOn')}
        />
        <FormDateField
          control={control}
          name="endedOn"
          label={t('activities.position.endedOn')}
          hint={t('activities.position.endedOnHint')}
          isOptional
        />
        {term && (
          <Button
            variant="danger"
            icon={Trash}
            label={t('activities.position.delete')}
            onPress={() => deleteTerm(term.id)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
