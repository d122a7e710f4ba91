import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SendActions } from './send/SendActions';
import { SendBody } from './send/SendBody';
import { useSendFlow } from './send/useSendFlow';

export function ShareBackScreen({ route }: StaticScreenProps<{ scoutIds: readonly string[] }>) {
  const { t } = useTranslation();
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
