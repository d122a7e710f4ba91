import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { StatGrid } from '@/components/ui/StatGrid';
import type { SnapshotCounts } from '@/domain/sharing/snapshot';
import { formatNumber } from '@/formatting/text';

const COUNT_NAMES = ['scoutCount', 'requirementCount', 'badgeCount'] as const;

export function SnapshotCountsSection({
  counts,
  title,
}: {
  counts: SnapshotCounts;
  title?: string;
}) {
  const { t } = useTranslation();
  return (
    <Section title={title ?? t('sharing.counts.shareTitle')} caption={t('sharing.counts.caption')}>
      <StatGrid
        stats={COUNT_NAMES.map((name) => ({
          label: t(`sharing.counts.${name}`),
          value: formatNumber(counts[name]),
        }))}
      />
    </Section>
  );
}
