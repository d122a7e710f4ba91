import { countNextRankRequirements, type RankProgress } from '@/domain/advancement/rankProgress';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

/** Returns the next rank with the count of its completed requirements, or undefined after Eagle. */
export function formatNextRank(progress: RankProgress): string | undefined {
  if (!progress.nextRank) return undefined;
  return joinDetails(
    progress.nextRank.title,
    t('common.progressCount', countNextRankRequirements(progress)),
  );
}
