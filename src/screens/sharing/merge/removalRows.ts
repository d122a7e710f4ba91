import { findBadge, findPosition, findRequirement, RANKS } from '@/catalogue';
import type { PanelSection } from '@/components/layout/PanelList';
import type { ListRowProps } from '@/components/ui/ListRow';
import { groupBy } from '@/domain/arrays';
import type { CalendarDate } from '@/domain/dates';
import type { Troop } from '@/domain/records/troop';
import type { Presentation } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import type { Removal } from '@/domain/sharing/removals';
import { formatRequirementName } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { t } from '@/i18n';

/** Returns a section of scouts, one of activities, and one for each scout who would lose records. */
export function createRemovalSections(removals: readonly Removal[]): PanelSection<Removal>[] {
  const troopSections = (['scouts', 'activities'] as const).map((name) => ({
    key: name,
    title: t(`sharing.removals.${name}`),
    data: removals.filter(({ collectionName, owner }) => collectionName === name && owner === null),
  }));
  const scoutSections = [...groupBy(removals, ({ owner }) => owner)].flatMap(([owner, data]) =>
    owner ? { key: owner.id, title: getFullName(owner), data } : [],
  );
  return [...troopSections, ...scoutSections];
}

/** An item from a newer catalogue is shown by its id. */
export function describeRemoval({ record, clearedFields }: Removal, troop: Troop): ListRowProps {
  if (clearedFields) {
    const labels = clearedFields.map((name) => t(`scouts.form.${name}`));
    return { title: labels.join(', '), detail: t('sharing.removals.fieldDetail') };
  }
  if ('firstName' in record) {
    return { title: getFullName(record), detail: t('sharing.removals.scoutDetail') };
  }
  if ('occurredOn' in record) return createRow(record.name, record.occurredOn);
  if ('requirementId' in record) {
    const requirement = findRequirement(record.requirementId);
    const name = requirement ? formatRequirementName(requirement) : record.requirementId;
    return { ...createRow(name, record.completedOn), detail: requirement?.label };
  }
  if ('badgeId' in record) {
    const name = getBadgeName(record.badgeId);
    return 'earnedOn' in record
      ? createRow(t('sharing.removals.badge', { name }), record.earnedOn)
      : createRow(t('sharing.removals.badgeStart', { name }), record.startedOn);
  }
  if ('awardId' in record) {
    return createRow(
      t('sharing.removals.presentation', { name: getAwardName(record) }),
      record.presentedOn,
    );
  }
  if ('activityId' in record) {
    const activity = troop.activityById.get(record.activityId);
    return createRow(
      t('sharing.removals.attendance', { name: activity?.name ?? '' }),
      activity?.occurredOn,
    );
  }
  return createRow(findPosition(record.positionId)?.title ?? record.positionId, record.startedOn);
}

function createRow(title: string, date: CalendarDate | undefined): ListRowProps {
  return { title, value: date && formatDate(date) };
}

function getBadgeName(badgeId: string): string {
  return findBadge(badgeId)?.name ?? badgeId;
}

function getAwardName({ awardType, awardId }: Presentation): string {
  if (awardType === 'badge') return getBadgeName(awardId);
  return RANKS.find(({ code }) => code === awardId)?.title ?? awardId;
}
