import { Screen } from '@/components/layout/Screen';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { SendActions } from './send/SendActions';
import { SendBody } from './send/SendBody';
import { useSendFlow } from './send/useSendFlow';

export function ShareBackScreen({ route }: RouteProps<'ShareBack'>) {
  const flow = useSendFlow(route.params.scoutIds);
  return (
    <Screen
      title={t('sharing.result.shareBack')}
      footer={flow.isChoosingScope && <SendActions flow={flow} />}
    >
      <SendBody flow={flow} />
    </Screen>
  );
}
