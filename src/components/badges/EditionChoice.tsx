import { EDITION_YEARS, getBadgeEdition, getEditionYear, type EditionYear } from '@/catalogue';
import { getDefaultEditionYear, type BadgeAttempt } from '@/domain/badgeRequirements/attempts';
import { previewEditionSwitch } from '@/domain/badgeRequirements/editionSwitch';
import { computeEditionProgress } from '@/domain/badgeRequirements/requirementProgress';
import type { CalendarDate } from '@/domain/dates';
import { formatMetCount } from '@/formatting/badges';
import { formatList } from '@/formatting/text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { ChoiceCards } from '../forms/ChoiceCards';
import { Callout } from '../ui/Callout';
import { Panel } from '../ui/Panel';
import { Stack } from '../ui/Stack';

interface EditionChoiceProps {
  badgeId: string;
  attempt: BadgeAttempt | undefined;
  /** True omits each edition's progress, because a badge can be earned without any completion. */
  isEarned: boolean;
  startedOn: CalendarDate | null;
  /** Null follows `startedOn`. */
  value: number | null;
  onChange: (year: number) => void;
}

/** Chooses a scout's edition of a badge, and says what a switch carries over. */
export function EditionChoice({
  badgeId,
  attempt,
  isEarned,
  startedOn,
  value,
  onChange,
}: EditionChoiceProps) {
  const defaultYear = getDefaultEditionYear(startedOn);
  const selectedYear = getEditionYear(value ?? defaultYear);
  const completedIds = new Set(attempt?.completionByRequirementId.keys());
  return (
    <Stack gap="small">
      <Panel>
        <ChoiceCards
          title={t('badges.edition.label')}
          message={t('badges.edition.hint')}
          options={EDITION_YEARS.map((year) => ({
            value: String(year),
            overline: t(
              startedOn && year === defaultYear
                ? 'badges.edition.default'
                : 'badges.edition.alternative',
            ),
            title: String(year),
            detail: isEarned
              ? undefined
              : formatMetCount(
                  computeEditionProgress(getBadgeEdition(badgeId, year), completedIds),
                ),
          }))}
          value={String(selectedYear)}
          onChange={(year) => onChange(Number(year))}
        />
      </Panel>
      {attempt && completedIds.size > 0 && selectedYear !== attempt.editionYear && (
        <SwitchNotice attempt={attempt} year={selectedYear} />
      )}
    </Stack>
  );
}

function SwitchNotice({ attempt, year }: { attempt: BadgeAttempt; year: EditionYear }) {
  const { sharedRequirements, unsharedRequirements } = previewEditionSwitch(attempt, year);
  const numbers = formatList(unsharedRequirements.map(({ number }) => number));
  const title = t('badges.edition.switchTitle', {
    sharedCount: sharedRequirements.length,
    count: sharedRequirements.length + unsharedRequirements.length,
    year,
  });
  useAnnouncement(title);
  return (
    <Callout
      tone={numbers ? 'warning' : 'accent'}
      title={title}
      message={numbers && t('badges.edition.unshared', { numbers, year })}
    />
  );
}
