import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { getBadge } from '@/catalogue';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { FormDateField, FormTextField } from '@/components/forms/FormFields';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import {
  createBadgeStartFormSchema,
  getUnearnedStartByBadgeId,
  planBadgeStart,
  planBadgeStartDeletion,
} from '@/domain/advancement/badgeStarts';
import { getFullName } from '@/domain/scouts/names';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useScoutRecords } from '@/hooks/useTroop';
import type { RouteProps } from '@/navigation/routes';
import { useScoutFormCommit } from './useScoutFormCommit';

export function BadgeStartFormScreen({ route }: RouteProps<'BadgeStartForm'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'activities.badgeStart' });
  const today = useToday();
  const { scoutId, badgeId } = route.params;
  const records = useScoutRecords(scoutId);
  const start = records && getUnearnedStartByBadgeId(records).get(badgeId);
  const { control, handleSubmit, isDirty } = useSchemaForm(
    createBadgeStartFormSchema(today, records?.scout.birthDate ?? null),
    {
      startedOn: start?.startedOn ?? today,
      counselorName: start?.counselorName ?? '',
      notes: start?.notes ?? '',
    },
  );
  const { commitAndClose, isSaving } = useScoutFormCommit(scoutId, isDirty);

  const badge = getBadge(badgeId).name;
  const name = records ? getFullName(records.scout) : '';
  const saveStart = handleSubmit((values) =>
    commitAndClose(
      (latestRecords, { now }) => planBadgeStart(latestRecords, badgeId, values, now),
      t('saved', { badge, name }),
    ),
  );
  const deleteStart = () =>
    commitAndClose(
      (latestRecords, { now }) => planBadgeStartDeletion(latestRecords, badgeId, now),
      t('deleted', { badge, name }),
    );

  return (
    <Screen
      title={t('title')}
      subtitle={name}
      footer={<SaveButton isBusy={isSaving} onPress={saveStart} />}
    >
      <ScrollBody>
        <TitleBanner title={badge} leading={<BadgeMedallion badgeId={badgeId} isLarge />} />
        <FormDateField control={control} name="startedOn" label={t('startedOn')} />
        <FormTextField
          control={control}
          name="counselorName"
          label={t('counselorName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField control={control} name="notes" label={t('notes')} multiline />
        {start && <Button icon={RotateCcw} label={t('delete')} onPress={deleteStart} />}
      </ScrollBody>
    </Screen>
  );
}
