import { useTranslation } from 'react-i18next';
import { BrandedBody } from '@/components/BrandedBody';
import { EmptyState } from '@/components/EmptyState';
import { AddScoutButton } from '@/components/NoScouts';

export function TroopEmptyState() {
  const { t } = useTranslation();
  return (
    <BrandedBody>
      <EmptyState title={t('scouts.empty.title')} message={t('troop.emptyMessage')}>
        <AddScoutButton />
      </EmptyState>
    </BrandedBody>
  );
}
