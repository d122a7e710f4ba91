import { getBadge } from '@/catalogue';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { AppText } from '@/components/ui/AppText';
import type { EditionProgress } from '@/domain/badgeRequirements/requirementProgress';
import type { CalendarDate } from '@/domain/dates';
import type { BadgeStart } from '@/domain/records/types';
import { formatEditionName, formatMetCount } from '@/formatting/badges';
import { formatDate } from '@/formatting/dates';
import { joinDetails, joinLines } from '@/formatting/text';
import { t } from '@/i18n';

interface ScoutBadgeBannerProps {
  progress: EditionProgress;
  start: BadgeStart | undefined;
  earnedOn: CalendarDate | null;
}

export function ScoutBadgeBanner({ progress, start, earnedOn }: ScoutBadgeBannerProps) {
  const badge = getBadge(progress.edition.badgeId);
  const detail = joinLines(
    joinDetails(
      earnedOn
        ? t('badges.status.earned', { date: formatDate(earnedOn) })
        : formatMetCount(progress),
      formatEditionName(progress.edition.year),
    ),
    start?.counselorName &&
      t('activities.badgeStart.counselorDetail', { name: start.counselorName }),
  );
  return (
    <TitleBanner
      title={badge.name}
      subtitle={detail}
      leading={
        <BadgeMedallion
          badgeId={badge.id}
          tone={earnedOn ? 'success' : undefined}
          fraction={earnedOn ? undefined : progress.fraction}
          isLarge
        />
      }
    >
      {start?.notes ? <AppText tone="secondary">{start.notes}</AppText> : null}
    </TitleBanner>
  );
}
