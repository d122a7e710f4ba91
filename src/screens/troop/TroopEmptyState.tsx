import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { BrandedBody } from '@/components/layout/BrandedBody';
import { AddScoutButton } from '@/components/scouts/NoScouts';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getArchivedRoster } from '@/domain/scouts/roster';
import { useCreateLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';

export function TroopEmptyState() {
  const createLink = useCreateLink();
  const hasArchivedScouts = getArchivedRoster(useTroop()).length > 0;
  return (
    <BrandedBody>
      <EmptyState title={t('scouts.empty.title')} message={t('troop.emptyMessage')}>
        <AddScoutButton />
        <Button icon={FileDown} label={t('imports.title')} onPress={createLink('ImportFile')} />
        <Button
          icon={Smartphone}
          label={t('sharing.enterCode')}
          onPress={createLink('ShareData', { initialTab: 'receive' })}
        />
        {hasArchivedScouts && (
          <Button
            icon={Archive}
            label={t('scouts.archive.title')}
            onPress={createLink('ArchivedScouts')}
          />
        )}
      </EmptyState>
    </BrandedBody>
  );
}
