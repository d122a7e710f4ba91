import type { RankCode } from '@/catalogue';
import { joinDetails } from '@/formatting/text';

/** The one model behind a report's screen, email and printout. Every string is plain text. */
export interface Report {
  title: string;
  subtitle?: string;
  /** The email subject after the troop name. Defaults to the title and the current date. */
  subject?: string;
  /** The addresses of the email. Each must belong to every scout that the report shows. */
  recipients?: string[];
  totals?: readonly ReportTotal[];
  sections: readonly ReportSection[];
  /** On paper. Defaults to portrait. */
  orientation?: PageOrientation;
  /** On paper, `slips` puts each section in a box to cut out. */
  layout?: 'slips';
  /** On paper, each of these roles gets a line for a signature and a date. */
  signerRoles?: readonly string[];
  /** Printed instead of this report. Each starts a new page, and has its own page header. */
  printedParts?: readonly Report[];
}

export type PageOrientation = 'portrait' | 'landscape';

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
  /** On paper, the rows fill this many columns, each from top to bottom. Defaults to as many as fit. */
  columnCount?: number;
  /** Makes the section a table: the heading of the rows' `label`, then one for each of their `cells`. */
  tableHeadings?: readonly string[];
}

export interface ReportRow {
  /** A short prefix, such as a requirement number or a quantity. */
  marker?: string;
  label: string;
  detail?: string;
  /** A short right-aligned value, usually a date. */
  value?: string;
  /** In a table, the cells after `label`. A table shows no `marker`, `detail` or `value`. */
  cells?: readonly string[];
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
    const { groupTitle, title, caption, emptyText } = section;
    return emptyText ? [{ groupTitle, title, caption, rows: [{ label: emptyText }] }] : [];
  });
}

/** Like `listVisibleSections`, for screens and email: the filled cells of a table row become its `detail`. */
export function listNarrowSections(report: Pick<Report, 'sections'>): ReportSection[] {
  return listVisibleSections(report).map(({ tableHeadings, ...section }) => {
    if (!tableHeadings) return section;
    const rows = section.rows.map(({ cells = [], ...row }) => {
      const details = tableHeadings
        .slice(1)
        .map((heading, index) => cells[index] && `${heading}: ${cells[index]}`);
      return { ...row, detail: joinDetails(...details) || undefined };
    });
    return { ...section, rows };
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
  return joinDetails(troopName, date);
}
