import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { getBadge } from '@/catalogue';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import {
  createBadgeStartFormSchema,
  planBadgeStart,
  planBadgeStartDeletion,
} from '@/domain/advancement/badgeStarts';
import { getAttemptByBadgeId } from '@/domain/badgeRequirements/attempts';
import { getFullName } from '@/domain/scouts/names';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useScoutCommit } from '@/hooks/useScoutCommit';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { BadgeStartFormFields } from './BadgeStartFormFields';

export function BadgeStartFormScreen({ route }: RouteProps<'BadgeStartForm'>) {
  const today = useToday();
  const { showDialog } = useFeedback();
  const { scoutId, badgeId } = route.params;
  const records = useScoutRecords(scoutId);
  const attempt = records && getAttemptByBadgeId(records).get(badgeId);
  const start = attempt?.start;
  const isEarned = records !== undefined && getBadgeProgress(records).awardByBadgeId.has(badgeId);
  const { control, handleSubmit, isDirty } = useSchemaForm(
    () => createBadgeStartFormSchema(today, records?.scout.birthDate ?? null),
    {
      startedOn: attempt ? attempt.startedOn : today,
      editionYear: start?.editionYear ?? null,
      counselorName: start?.counselorName ?? '',
      notes: start?.notes ?? '',
    },
  );

  const { closeScreen } = useDiscardGuard(isDirty);
  const { commitAndClose, isSaving } = useScoutCommit(scoutId, closeScreen);

  const badge = getBadge(badgeId).name;
  const name = records ? getFullName(records.scout) : '';
  const saveStart = handleSubmit((values) =>
    commitAndClose(
      (latestRecords, { now }) => planBadgeStart(latestRecords, badgeId, values, now),
      isEarned
        ? t('common.savedForScout', { item: badge, name })
        : t('activities.badgeStart.saved', { badge, name }),
    ),
  );

  async function deleteStart() {
    const count = attempt?.completionByRequirementId.size ?? 0;
    const isConfirmed =
      count === 0 ||
      (await showDialog({
        title: t('badges.scoutBadge.deleteTitle', { badge }),
        message: t('badges.scoutBadge.deleteMessage', { count }),
        confirmLabel: t('badges.scoutBadge.deleteConfirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await commitAndClose(
      (latestRecords, { now }) => planBadgeStartDeletion(latestRecords, badgeId, now),
      t('activities.badgeStart.deleted', { badge, name }),
    );
  }

  return (
    <Screen
      title={t(`activities.badgeStart.${isEarned ? 'earnedTitle' : 'title'}`)}
      subtitle={name}
      footer={<SaveButton isBusy={isSaving} onPress={saveStart} />}
    >
      <ScrollBody>
        <BadgeStartFormFields
          control={control}
          badgeId={badgeId}
          attempt={attempt}
          isEarned={isEarned}
        />
        {attempt && !isEarned && (
          <Button
            icon={RotateCcw}
            label={t('activities.badgeStart.delete')}
            onPress={deleteStart}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
