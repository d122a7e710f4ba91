import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '@/components/forms/FormFields';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import {
  createPositionFormSchema,
  planPositionDeletion,
  planPositionSave,
} from '@/domain/activities/positionTerms';
import { useScoutRecords } from '@/hooks/useTroop';
import type { RouteProps } from '@/navigation/routes';
import { PositionField } from './PositionField';
import { useScoutFormCommit } from './useScoutFormCommit';

/** Edits the term with `termId`, or adds a term when it is absent. */
export function PositionFormScreen({ route }: RouteProps<'PositionForm'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { scoutId, termId } = route.params;
  const records = useScoutRecords(scoutId);
  const term = records?.positionTerms.find(({ id }) => id === termId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      positionId: term?.positionId ?? '',
      startedOn: term?.startedOn ?? today,
      endedOn: term?.endedOn ?? null,
    },
    resolver: zodResolver(createPositionFormSchema(today, records?.scout.birthDate ?? null)),
  });
  const { commitAndClose, isSaving } = useScoutFormCommit(scoutId, formState.isDirty);

  const name = t('activities.position.label');
  const saveTerm = handleSubmit((values) =>
    commitAndClose(
      (latestRecords, context) => planPositionSave(latestRecords, termId, values, context),
      t('common.saved', { name }),
    ),
  );
  const deleteTerm = (id: string) =>
    commitAndClose(
      (latestRecords, { now }) => planPositionDeletion(latestRecords, id, now),
      t('common.deleted', { name }),
    );

  return (
    <Screen
      title={term ? t('activities.position.editTitle') : t('activities.position.add')}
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
