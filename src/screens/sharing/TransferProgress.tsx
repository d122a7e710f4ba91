import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Panel, PanelCell } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE } from '@/theme';

interface TransferProgressProps {
  direction: 'upload' | 'download';
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function TransferProgress({ direction, fraction, onCancel }: TransferProgressProps) {
  const title = t(`transfer.${direction}.title`);
  useAnnouncement(title);
  return (
    <>
      <Panel>
        <PanelCell>
          <Stack>
            <AppText variant="label" align="center">
              {title}
            </AppText>
            <AppText
              aria-hidden
              variant="display"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('transfer.percent', { percent: Math.floor(fraction * 100) })}
            </AppText>
            <ProgressBar label={title} fraction={fraction} />
            <AppText variant="caption" tone="secondary" align="center">
              {t(`transfer.${direction}.message`)}
            </AppText>
          </Stack>
        </PanelCell>
      </Panel>
      <Button label={t(`transfer.${direction}.cancel`)} onPress={onCancel} />
    </>
  );
}
