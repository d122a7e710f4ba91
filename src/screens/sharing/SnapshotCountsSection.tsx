import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { StatGrid } from '@/components/StatGrid';
import type { SnapshotCounts } from '@/domain/sharing/snapshot';
import { formatNumber } from '@/i18n/formatters';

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
