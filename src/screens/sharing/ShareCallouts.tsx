import { Callout } from '@/components/ui/Callout';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { isClosedShareState, type ShareFailure } from '@/services/sharing/shareClient';

export function ShareFailureCallout({ failure }: { failure: ShareFailure }) {
  const key = isClosedShareState(failure) ? 'closed' : failure;
  const title = t(`sharing.failures.${key}.title`);
  useAnnouncement(title);
  return <Callout tone="danger" title={title} message={t(`sharing.failures.${key}.message`)} />;
}

export function RelayUnavailableCallout() {
  return (
    <Callout
      tone="warning"
      title={t('sharing.send.unavailableTitle')}
      message={t('sharing.send.unavailableMessage')}
    />
  );
}
