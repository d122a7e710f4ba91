import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { createBadgeTarget } from './bulkTarget';
import { ConfirmStep } from './ConfirmStep';
import { ScoutsStep } from './ScoutsStep';
import { useBulkFlow } from './useBulkFlow';

export function BulkBadgeScreen({ route }: RouteProps<'BulkBadge'>) {
  const flow = useBulkFlow({
    title: t('bulk.badgeTitle'),
    steps: ['scouts', 'confirm'],
    initialStep: 'scouts',
  });
  const Step = flow.step === 'scouts' ? ScoutsStep : ConfirmStep;
  return <Step flow={flow} target={createBadgeTarget(route.params.badgeId)} />;
}
