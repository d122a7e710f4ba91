import type { RankCode } from '@/catalogue';

/** The one model behind a report's screen, email and printout. Every string is plain text. */
export interface Report {
  title: string;
  subtitle?: string;
  /** The email subject after the troop name. Defaults to the title and the current date. */
  subject?: string;
  totals?: readonly ReportTotal[];
  sections: readonly ReportSection[];
}

export interface ReportTotal {
  label: string;
  value: string;
}

export interface ReportSection {
  /** Starts a group of sections, such as one scout's part of a group email. */
  groupTitle?: string;
  title: string;
  caption?: string;
  rows: readonly ReportRow[];
  /** Replaces an empty `rows`. Without it, an empty section is omitted. */
  emptyText?: string;
}

export interface ReportRow {
  /** A short prefix, such as a requirement number or a quantity. */
  marker?: string;
  label: string;
  detail?: string;
  /** A short right-aligned value, usually a date. */
  value?: string;
  /** On screen, the row opens this scout. */
  scoutId?: string;
  /** On screen, the row shows this badge's medallion. */
  badgeId?: string;
  /** On screen, the row shows this rank's icon. */
  rankCode?: RankCode;
  /** On screen, the color of the medallion or icon. */
  status?: 'earned' | 'required' | 'next' | 'pending';
}

export interface ReportMetadata {
  troopName: string;
  date: string;
  footer: string;
}

/** Returns the sections to display, with `emptyText` as the only row of an empty section. */
export function listVisibleSections({ sections }: Pick<Report, 'sections'>): ReportSection[] {
  return sections.flatMap((section) => {
    if (section.rows.length > 0) return [section];
    return section.emptyText ? [{ ...section, rows: [{ label: section.emptyText }] }] : [];
  });
}

/** Returns the visible `sections`, with `groupTitle` on the first. */
export function addGroupTitle(
  groupTitle: string,
  sections: readonly ReportSection[],
): ReportSection[] {
  const [first, ...others] = listVisibleSections({ sections });
  return first ? [{ ...first, groupTitle }, ...others] : [];
}

export function formatByline({ troopName, date }: ReportMetadata): string {
  return troopName ? `${troopName} · ${date}` : date;
}
