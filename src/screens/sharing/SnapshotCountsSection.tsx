import { Section } from '@/components/ui/Section';
import { StatGrid } from '@/components/ui/StatGrid';
import type { SnapshotCounts } from '@/domain/sharing/snapshot';
import { formatTotal } from '@/formatting/totals';
import { t } from '@/i18n';

const COUNT_NAMES = ['scoutCount', 'requirementCount', 'badgeCount'] as const;

export function SnapshotCountsSection({
  counts,
  title,
}: {
  counts: SnapshotCounts;
  title?: string;
}) {
  return (
    <Section title={title ?? t('sharing.counts.shareTitle')} caption={t('sharing.counts.caption')}>
      <StatGrid stats={COUNT_NAMES.map((name) => formatTotal(name, counts[name]))} />
    </Section>
  );
}
