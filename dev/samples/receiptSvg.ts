import { escapeMarkup } from "@/src/documents/escapeMarkup";

/** A centred line of text, a left and a right column, or null for a dashed rule. */
export type ReceiptRow = string | [string, string] | null;

export interface PrintedReceipt {
  vendor: string;
  rows: ReceiptRow[];
}

const WIDTH = 900;
const PAPER_MARGIN = 70;
const TEXT_MARGIN = 120;
const ROW_HEIGHT = 54;
const FIRST_ROW_Y = 260;

function drawText(text: string, x: number, y: number, attributes: string): string {
  return `<text x="${x}" y="${y}" ${attributes}>${escapeMarkup(text)}</text>`;
}

function drawRow(row: ReceiptRow, y: number): string {
  if (row === null) {
    return `<path d="M${TEXT_MARGIN} ${y - 10}H${WIDTH - TEXT_MARGIN}" stroke="#888" stroke-width="2" stroke-dasharray="10 8"/>`;
  }
  if (typeof row === "string") return drawText(row, WIDTH / 2, y, 'text-anchor="middle"');
  return (
    drawText(row[0], TEXT_MARGIN, y, "") +
    drawText(row[1], WIDTH - TEXT_MARGIN, y, 'text-anchor="end"')
  );
}

/** Draws a till receipt lying on a table. */
export function drawReceiptSvg({ vendor, rows }: PrintedReceipt): string {
  const height = Math.max(1200, FIRST_ROW_Y + rows.length * ROW_HEIGHT + TEXT_MARGIN);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">
<rect width="100%" height="100%" fill="#B9A48C"/>
<rect x="${PAPER_MARGIN}" y="${PAPER_MARGIN}" width="${WIDTH - 2 * PAPER_MARGIN}" height="${height - 2 * PAPER_MARGIN}" fill="#FBFAF6"/>
<g font-family="DejaVu Sans Mono, Menlo, Consolas, monospace" font-size="30" fill="#26242A">
${drawText(vendor, WIDTH / 2, 190, 'text-anchor="middle" font-size="50" font-weight="bold"')}
${rows.map((row, index) => drawRow(row, FIRST_ROW_Y + index * ROW_HEIGHT)).join("\n")}
</g>
</svg>`;
}
