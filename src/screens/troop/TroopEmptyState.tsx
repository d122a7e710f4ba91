import FileDown from 'lucide-react-native/icons/file-down';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { BrandedBody } from '@/components/BrandedBody';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { AddScoutButton } from '@/components/NoScouts';
import { useTabNavigation } from '@/hooks/useTabNavigation';

export function TroopEmptyState() {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  return (
    <BrandedBody>
      <EmptyState title={t('scouts.empty.title')} message={t('troop.emptyMessage')}>
        <AddScoutButton />
        <Button
          icon={FileDown}
          label={t('imports.title')}
          onPress={() => navigation.navigate('ImportFile')}
        />
        <Button
          icon={Smartphone}
          label={t('sharing.enterCode')}
          onPress={() => navigation.navigate('ShareData', { initialTab: 'receive' })}
        />
      </EmptyState>
    </BrandedBody>
  );
}
