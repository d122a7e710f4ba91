import { renderReportHtml } from './renderReportHtml';
import { renderReportText } from './renderReportText';

test('the HTML renderer escapes every field', () => {
  const text = '<b>&"';
  const row = { marker: text, label: text, detail: text, value: text };
  const section = { groupTitle: text, title: text, caption: text, rows: [row] };

  const html = renderReportHtml(
    { title: text, subtitle: text, totals: [row], sections: [section] },
    { troopName: text, date: text, footer: text },
  );

  expect(html).toContain('&lt;b&gt;&amp;&quot;');
  expect(html).not.toContain('<b>');
});

test('the HTML renderer keeps a date on one line', () => {
  const html = renderReportHtml(
    { title: 'Maya', subtitle: 'Turns 18 on Aug 1, 2028', sections: [] },
    { troopName: '', date: '', footer: '' },
  );

  expect(html).toContain('Turns 18 on Aug\u00A01,\u00A02028');
});

test('the text renderer lists the visible sections under a dated heading', () => {
  const sections = [
    {
      title: 'Done',
      caption: '1 item',
      rows: [{ marker: '1a', label: 'Oath', detail: 'by heart', value: 'Mar 1, 2026' }],
    },
    { title: 'Omitted', rows: [] },
    { title: 'Badges', rows: [], emptyText: 'None yet.' },
  ];

  expect(
    renderReportText(
      { title: 'Maya', sections },
      { troopName: 'Troop 214', date: 'Jan 9, 2027', footer: 'Footer' },
    ),
  ).toBe(`Maya
Troop 214 · Jan 9, 2027

Done (1 item)
- [1a] Oath (by heart): Mar 1, 2026

Badges
- None yet.

Footer
`);
});

test('an email lists the filled cells of a table row with their headings', () => {
  const rows = [{ label: 'Maya', cells: ['done', '', 'done'] }];
  const sections = [{ title: 'Chart', tableHeadings: ['Scout', '1a', '1b', '2'], rows }];

  const text = renderReportText(
    { title: 'Chess', sections },
    { troopName: '', date: '', footer: '' },
  );

  expect(text).toContain('- Maya (1a: done · 2: done)');
});
