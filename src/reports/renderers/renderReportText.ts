import {
  formatByline,
  listNarrowSections,
  type Report,
  type ReportMetadata,
  type ReportRow,
  type ReportSection,
} from '../report';

function joinPresent(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function renderRow({ marker, label, detail, value }: ReportRow): string {
  const description = joinPresent([marker && `[${marker}]`, label, detail && `(${detail})`], ' ');
  return `- ${joinPresent([description, value], ': ')}`;
}

function renderSection({ groupTitle, title, caption, rows }: ReportSection): string {
  const heading = joinPresent([title, caption && `(${caption})`], ' ');
  return joinPresent(
    [groupTitle && `== ${groupTitle} ==\n`, heading, rows.map(renderRow).join('\n')],
    '\n',
  );
}

export function renderReportText(report: Report, metadata: ReportMetadata): string {
  const heading = joinPresent([report.title, report.subtitle, formatByline(metadata)], '\n');
  const totals = report.totals?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const sections = listNarrowSections(report).map(renderSection).join('\n\n');
  return `${joinPresent([heading, totals, sections, metadata.footer], '\n\n')}\n`;
}
