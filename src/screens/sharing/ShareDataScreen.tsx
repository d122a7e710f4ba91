import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { ReceiveForm } from './ReceiveForm';
import { SendActions } from './send/SendActions';
import { SendBody } from './send/SendBody';
import { useSendFlow } from './send/useSendFlow';

const TABS = ['send', 'receive'] as const;

export function ShareDataScreen({ route }: RouteProps<'ShareData'>) {
  const [tab, setTab] = useState(route.params.initialTab);
  // Held here so that a code stays open while this phone receives another phone's share.
  const flow = useSendFlow();
  // The scout picker is a step of its own, which needs the height of the tabs for its rows.
  const isChoosingScouts = tab === 'send' && flow.isChoosingScope && flow.scopeType === 'scouts';
  useDiscardGuard(false, isChoosingScouts ? () => flow.setScopeType('troop') : undefined);
  return (
    <Screen
      title={t('sharing.title')}
      subtitle={isChoosingScouts ? t('sharing.send.scope.scouts') : undefined}
      footer={tab === 'send' && flow.isChoosingScope && <SendActions flow={flow} />}
    >
      {!isChoosingScouts && (
        <UnderlineTabs
          tabs={TABS.map((value) => ({ value, label: t(`sharing.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'send' ? (
        <SendBody flow={flow} />
      ) : (
        <ReceiveForm hasOpenShare={flow.share?.state === 'open'} />
      )}
    </Screen>
  );
}
