import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/ui/Button';
import { planActivityDeletion } from '@/domain/activities/activityChanges';
import type { Activity } from '@/domain/records/types';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';

export function DeleteActivityButton({
  activity: { id, name },
  onDeleted,
}: {
  activity: Activity;
  onDeleted: () => void;
}) {
  const { showDialog } = useFeedback();
  const { commitPlan } = useCommit({ isSingleUse: true });

  async function deleteActivity() {
    const isConfirmed = await showDialog({
      title: t('common.deleteTitle', { name }),
      message: t('activities.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const plan = await commitPlan(
      (troop, { now }) => planActivityDeletion(troop, id, now),
      () => t('common.deleted', { name }),
    );
    if (plan) onDeleted();
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('activities.form.delete')}
      onPress={deleteActivity}
    />
  );
}
