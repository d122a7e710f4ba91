import type { Report, ReportRow } from '../../report';
import { renderReportPages } from './renderReportPages';

const METADATA = { troopName: 'Troop 214', date: 'Jan 9, 2027', footer: 'Footer' };

function renderPages(report: Report): string[] {
  return renderReportPages(report, METADATA).split('<article').slice(1);
}

function buildRows(rowCount: number): ReportRow[] {
  return Array.from({ length: rowCount }, (_, index) => ({ label: `Row ${index}`, cells: ['x'] }));
}

test('every field is escaped', () => {
  const text = '<b>&"';
  const row = { marker: text, label: text, detail: text, value: text, cells: [text] };
  const list = { groupTitle: text, title: text, caption: text, rows: [row] };
  const sections = [list, { ...list, tableHeadings: [text, text] }];
  const report = { title: text, subtitle: text, totals: [row], sections, signerRoles: [text] };

  const html = renderReportPages(
    { ...report, printedParts: [report, { ...report, layout: 'slips' }] },
    { troopName: text, date: text, footer: text },
  );

  expect(html).toContain('&lt;b&gt;&amp;&quot;');
  expect(html).not.toContain('<b>');
});

test.each([1, 3])('a list in %i columns prints every row once, in order', (columnCount) => {
  const rows = buildRows(250);

  const pages = renderPages({ title: 'Maya', sections: [{ title: 'Rows', rows, columnCount }] });

  expect(pages.join('').match(/Row \d+/g)).toEqual(rows.map(({ label }) => label));
});

test.each([
  ['Chess', 3],
  ['Rowan Blackwood · Citizenship in the Nation', 2],
  ['Show Scout spirit: duty to God and four more points of the Scout Law', 1],
])('rows like "%s" get %i columns by default', (label, expectedCount) => {
  const rows = buildRows(12).map(() => ({ label }));

  const [page] = renderPages({ title: 'Maya', sections: [{ title: 'Rows', rows }] });

  expect(page?.match(/class="list"/g)).toHaveLength(expectedCount);
});

test('each part starts a page, and every page has its title and number', () => {
  const printedParts = [
    { title: 'Maya', sections: [{ title: 'Rows', rows: buildRows(50), columnCount: 1 }] },
    { title: 'Eli', sections: [] },
  ];

  expect(renderPages({ title: 'Scouts', sections: [], printedParts })).toEqual([
    expect.stringMatching(/Maya · Troop 214.*Page 1 of 2/),
    expect.stringMatching(/Maya · Troop 214.*Page 2 of 2/),
    expect.stringMatching(/Eli · Troop 214.*Page 1 of 1/),
  ]);
});

test('a table repeats its title and headings after a page break', () => {
  const table = { title: 'Chart', tableHeadings: ['Scout', '1a'], rows: buildRows(50) };

  const [, secondPage] = renderPages({ title: 'Maya', sections: [table] });

  expect(secondPage).toMatch(/Chart .*continued.*>Scout<\/th>.*>1a<\/th>/);
});

test('a table wider than the page is split, and each part has the labels', () => {
  const headings = Array.from({ length: 30 }, (_, index) => `${index}a`);
  const table = { title: 'Chart', tableHeadings: ['Scout', ...headings], rows: buildRows(1) };

  const [page] = renderPages({ title: 'Maya', sections: [table] });

  expect(page?.match(/Row 0/g)).toHaveLength(2);
  expect(page?.match(/\d+a(?=<\/th>)/g)).toEqual(headings);
});

test('a row taller than a page is printed whole', () => {
  const label = 'word '.repeat(3000);

  const pages = renderPages({ title: 'Maya', sections: [{ title: 'Notes', rows: [{ label }] }] });

  expect(pages.at(-1)).toContain(label);
});
