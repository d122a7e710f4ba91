import escapeHtml from 'escape-html';
import { preventDateWrapping } from '@/formatting/dates';
import type { PageOrientation } from '../../report';

export const PAGE_MARGIN_POINTS = 36;

// Every other length is in CSS pixels. The style sheet and the height estimates share them.

/** A Letter sheet inside its margins. */
export const PAGE_SIZES = {
  portrait: { width: 720, height: 960 },
  landscape: { width: 960, height: 720 },
} satisfies Record<PageOrientation, object>;

export interface Font {
  size: number;
  lineHeight: number;
  isBold: boolean;
}

export const FONTS = {
  body: { size: 12, lineHeight: 16, isBold: false },
  bold: { size: 12, lineHeight: 16, isBold: true },
  sectionTitle: { size: 14, lineHeight: 18, isBold: true },
  groupTitle: { size: 17, lineHeight: 22, isBold: true },
  title: { size: 22, lineHeight: 28, isBold: true },
} satisfies Record<string, Font>;

export const BLOCK_GAP = 12;
export const COLUMN_GAP = 14;
export const CELL_GAP = 6;
/** The vertical padding and the border of a row or a heading. */
export const ROW_SPACING = 5;
/** The horizontal padding and the border of a table cell. */
export const CELL_SPACING = 9;
export const BOX_PADDING = 10;
export const SIGNATURE_HEIGHT = 40;
export const MAX_VALUE_WIDTH_FRACTION = 0.75;

function formatFont({ size, lineHeight, isBold }: Font): string {
  return `font:${isBold ? 700 : 400} ${size}px/${lineHeight}px Arial,Roboto,sans-serif`;
}

/** No rule limits a height or hides overflow, so a wrong estimate cannot clip text. */
export function renderStyleSheet(orientation: PageOrientation): string {
  return `
@page { size:${orientation}; margin:${PAGE_MARGIN_POINTS}pt }
* { box-sizing:border-box; margin:0; min-width:0 }
body { ${formatFont(FONTS.body)}; color:#17271F; background:#FFF; overflow-wrap:anywhere; -webkit-text-size-adjust:none }
.page { width:${PAGE_SIZES[orientation].width}px; margin:0 auto }
.page + .page { break-before:page }
header { display:flex; justify-content:space-between; gap:${COLUMN_GAP}px; padding-bottom:3px; border-bottom:2px solid #11644C; color:#11644C; ${formatFont(FONTS.bold)} }
footer { padding-top:${BLOCK_GAP}px; color:#475B51; font-size:10px }
h1 { padding-top:${BLOCK_GAP}px; ${formatFont(FONTS.title)} }
h2 { padding-top:${BLOCK_GAP}px; color:#11644C; ${formatFont(FONTS.groupTitle)} }
h3 { padding:2px 0; border-bottom:1px solid #475B51; ${formatFont(FONTS.sectionTitle)} }
h3 .secondary { margin-left:${CELL_GAP}px; ${formatFont(FONTS.body)} }
section { padding-top:${BLOCK_GAP}px }
.secondary { color:#475B51 }
.fixed { flex:none }
.columns { display:flex; gap:${COLUMN_GAP}px }
.columns > * { flex:1 }
.list { position:relative }
.columns > * + * > .list::before { content:''; position:absolute; top:3px; bottom:0; left:-${COLUMN_GAP / 2}px; border-left:1px solid #74897F }
.row { display:flex; gap:${CELL_GAP}px; padding:2px 0; border-bottom:1px solid #DDE5E0 }
.marker { flex:none; color:#11644C; font-weight:700 }
.label { flex:1 }
.value { flex:none; max-width:${MAX_VALUE_WIDTH_FRACTION * 100}%; color:#475B51; text-align:right }
.box { height:100%; padding:${BOX_PADDING - 1}px; border:1px solid #C2CFC8 }
.slip { border:1px dashed #475B51 }
.total { ${formatFont(FONTS.groupTitle)} }
.signature { display:flex; justify-content:space-between; margin-top:${SIGNATURE_HEIGHT - 1}px; padding-right:56px; border-top:1px solid #17271F }
table { width:100%; border-collapse:collapse; table-layout:fixed }
th, td { padding:2px 4px; border:1px solid #C2CFC8; text-align:left; vertical-align:top }
.centered { text-align:center }
`;
}

export function renderElement(tagName: string, className: string, ...children: string[]): string {
  const attributes = className && ` class="${className}"`;
  return `<${tagName}${attributes}>${children.join('')}</${tagName}>`;
}

/** Escapes `text`. Returns an empty string when `text` is undefined. */
export function renderText(tagName: string, className: string, text: string | undefined): string {
  return text === undefined
    ? ''
    : renderElement(tagName, className, escapeHtml(preventDateWrapping(text)));
}
