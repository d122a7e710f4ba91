import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function AddScoutButton() {
  const createLink = useCreateFlowLink();
  return (
    <Button
      variant="primary"
      icon={Plus}
      label={t('scouts.add')}
      onPress={createLink('ScoutForm')}
    />
  );
}

/** The empty state of any screen that needs at least one scout. */
export function NoScouts({ message = t('scouts.empty.message') }: { message?: string }) {
  return (
    <EmptyState icon={UsersRound} title={t('scouts.empty.title')} message={message}>
      <AddScoutButton />
    </EmptyState>
  );
}
