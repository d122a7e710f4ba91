import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { t } from '@/i18n';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Replaces a screen whose scout was deleted while the screen stayed in a tab's stack. */
export function MissingScoutScreen({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <ScrollBody>
        <EmptyState
          icon={UserRoundX}
          title={t('common.missingScout.title')}
          message={t('common.missingScout.message')}
        >
          <Button label={t('common.missingScout.action')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
