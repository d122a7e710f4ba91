import { t } from '@/i18n';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of an accessibility label with commas. */
export function joinLabelParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the non-empty `lines` with line breaks. */
export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns "A, B and C", or "A, B and 4 more" when `items` exceeds `maxItemCount` by 2 or more. */
export function formatList(items: readonly string[], maxItemCount = Infinity): string {
  const omittedCount = items.length - maxItemCount;
  const parts =
    omittedCount > 1
      ? [...items.slice(0, maxItemCount), t('common.moreCount', { count: omittedCount })]
      : items;
  const lastItem = parts.at(-1) ?? '';
  if (parts.length < 2) return lastItem;
  return t('common.list', { leadingItems: parts.slice(0, -1).join(', '), lastItem });
}
