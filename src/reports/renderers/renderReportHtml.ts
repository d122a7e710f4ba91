import escapeHtml from 'escape-html';
import { preventDateWrapping } from '@/formatting/dates';
import {
  formatByline,
  listNarrowSections,
  type Report,
  type ReportMetadata,
  type ReportRow,
  type ReportSection,
  type ReportTotal,
} from '../report';

const CELL_STYLE = 'padding:6px 0;border-bottom:1px solid #DDE5E0;vertical-align:top';
const SECONDARY_STYLE = 'color:#475B51;font-size:13px;font-weight:400';

/** Styles are inline because mail clients remove style sheets. */
const STYLES = {
  page: 'max-width:680px;margin:0 auto;padding:16px;background:#FFF;color:#17271F;font:15px/1.4 -apple-system,Roboto,Helvetica,Arial,sans-serif',
  byline:
    'margin:0;padding-bottom:8px;border-bottom:3px solid #11644C;color:#11644C;font-size:13px;font-weight:600',
  title: 'margin:16px 0 2px;font-size:24px',
  subtitle: 'margin:0;color:#475B51',
  totals: 'width:100%;margin-top:16px;border-collapse:collapse;table-layout:fixed',
  total: 'padding:10px 8px;border:1px solid #C2CFC8;vertical-align:top',
  totalValue: 'font-size:20px;font-weight:700',
  groupTitle: 'margin:32px 0 0;color:#11644C;font-size:20px',
  sectionTitle: 'margin:22px 0 0;padding-bottom:6px;border-bottom:1px solid #74897F;font-size:16px',
  caption: `${SECONDARY_STYLE};margin-left:8px`,
  rows: 'width:100%;border-collapse:collapse',
  label: 'margin-right:6px',
  detail: `${SECONDARY_STYLE};display:inline-block`,
  marker: `${CELL_STYLE};width:36px;color:#11644C;font-weight:600`,
  value: `${CELL_STYLE};padding-left:12px;text-align:right;white-space:nowrap;color:#475B51`,
  footer: `${SECONDARY_STYLE};margin-top:28px`,
};

function renderElement(tagName: string, style: string, innerHtml: string): string {
  return `<${tagName} style="${style}">${innerHtml}</${tagName}>`;
}

/** Escapes `text`. Returns an empty string when `text` is undefined. */
function renderText(tagName: string, style: string, text: string | undefined): string {
  return text === undefined
    ? ''
    : renderElement(tagName, style, escapeHtml(preventDateWrapping(text)));
}

function renderTotals(totals: readonly ReportTotal[]): string {
  const cells = totals.map(({ label, value }) =>
    renderElement(
      'td',
      STYLES.total,
      renderText('div', STYLES.totalValue, value) + renderText('div', SECONDARY_STYLE, label),
    ),
  );
  return renderElement('table', STYLES.totals, `<tr>${cells.join('')}</tr>`);
}

function renderRow(
  { marker = '', label, detail, value = '' }: ReportRow,
  hasMarkerColumn: boolean,
): string {
  const cells = [
    hasMarkerColumn ? renderText('td', STYLES.marker, marker) : '',
    renderElement(
      'td',
      CELL_STYLE,
      renderText('span', STYLES.label, label) + ' ' + renderText('span', STYLES.detail, detail),
    ),
    renderText('td', STYLES.value, value),
  ];
  return `<tr>${cells.join('')}</tr>`;
}

function renderSection({ groupTitle, title, caption, rows }: ReportSection): string {
  const hasMarkerColumn = rows.some((row) => row.marker);
  return [
    renderText('h2', STYLES.groupTitle, groupTitle),
    renderElement(
      'h3',
      STYLES.sectionTitle,
      `${escapeHtml(title)} ${renderText('span', STYLES.caption, caption)}`,
    ),
    renderElement(
      'table',
      STYLES.rows,
      rows.map((row) => renderRow(row, hasMarkerColumn)).join('\n'),
    ),
  ].join('');
}

/** Renders the body of an email. */
export function renderReportHtml(report: Report, metadata: ReportMetadata): string {
  const content = [
    renderText('p', STYLES.byline, formatByline(metadata)),
    renderText('h1', STYLES.title, report.title),
    renderText('p', STYLES.subtitle, report.subtitle),
    report.totals ? renderTotals(report.totals) : '',
    listNarrowSections(report).map(renderSection).join('\n'),
    renderText('p', STYLES.footer, metadata.footer),
  ];
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(report.title)}</title>
</head>
<body style="margin:0">${renderElement('div', STYLES.page, content.join('\n'))}</body>
</html>`;
}
