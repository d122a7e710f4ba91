import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { isClosedShareState, type ShareFailure } from '@/services/sharing/shareClient';

export function ShareFailureCallout({ failure }: { failure: ShareFailure }) {
  const { t } = useTranslation();
  const key = isClosedShareState(failure) ? 'closed' : failure;
  const title = t(`sharing.failures.${key}.title`);
  useAnnouncement(title);
  return <Callout tone="danger" title={title} message={t(`sharing.failures.${key}.message`)} />;
}

export function RelayUnavailableCallout() {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      title={t('sharing.send.unavailableTitle')}
      message={t('sharing.send.unavailableMessage')}
    />
  );
}
