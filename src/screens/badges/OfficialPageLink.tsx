import ExternalLink from 'lucide-react-native/icons/external-link';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/contexts';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { t } from '@/i18n';

export function OfficialPageLink({ url }: { url: string }) {
  const { openUrl } = useServices();
  const { runAction } = useAsyncAction();
  return (
    <>
      <AppText variant="caption" tone="secondary">
        {t('badges.detail.labelNotice')}
      </AppText>
      <Button
        icon={ExternalLink}
        label={t('badges.detail.officialPage')}
        onPress={() => runAction(() => openUrl(url))}
      />
    </>
  );
}
