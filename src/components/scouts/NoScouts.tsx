import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function AddScoutButton() {
  const navigation = useNavigation();
  return (
    <Button
      variant="primary"
      icon={Plus}
      label={t('scouts.add')}
      onPress={() => navigation.navigate('ScoutForm')}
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
