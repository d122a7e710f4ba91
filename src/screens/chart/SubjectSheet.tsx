import { RANKS } from '@/catalogue';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { RadioChips } from '@/components/forms/RadioChips';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { getSubjectKey, listBadgeOptions } from '@/domain/charts/chartSubjects';
import type { ChartSubject } from '@/domain/charts/types';
import type { Roster } from '@/domain/scouts/roster';
import { formatChartSubject } from '@/formatting/charts';
import { t } from '@/i18n';

const RANK_OPTIONS = RANKS.map(({ code, title }) => ({ value: code, label: title }));

interface SubjectSheetProps {
  roster: Roster;
  value: ChartSubject;
  onChange: (subject: ChartSubject) => unknown;
  onClose: () => void;
}

export function SubjectSheet({ roster, value, onChange, onClose }: SubjectSheetProps) {
  const badgeOptions = listBadgeOptions(roster);
  return (
    <Sheet title={t('badges.chart.chooseSubject')} onClose={onClose}>
      <RadioChips
        label={t('badges.chart.ranks')}
        options={RANK_OPTIONS}
        value={value.type === 'rank' ? value.rankCode : undefined}
        onChange={(rankCode) => onChange({ type: 'rank', rankCode })}
      />
      {badgeOptions.length > 0 && (
        <Section title={t('activities.badgeStart.sectionTitle')}>
          <Panel>
            {badgeOptions.map(({ subject, scoutCount }) => (
              <ListRow
                key={getSubjectKey(subject)}
                title={formatChartSubject(subject)}
                value={t('common.scoutCount', { count: scoutCount })}
                leading={<BadgeMedallion badgeId={subject.badgeId} />}
                isHighlighted={getSubjectKey(subject) === getSubjectKey(value)}
                onPress={() => onChange(subject)}
              />
            ))}
          </Panel>
        </Section>
      )}
      <AppText variant="caption" tone="secondary">
        {t('badges.chart.otherBadges')}
      </AppText>
    </Sheet>
  );
}
