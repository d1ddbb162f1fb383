import { escapeMarkup } from "@/src/documents/escapeMarkup";

import { TEXT_STYLES, type TextStyleName } from "./styles";
import { estimateLineCount, estimateTextWidth } from "./textMetrics";

/** HTML with an upper bound of its printed height, in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

/** Lays content out for a width in CSS pixels. */
export type Layout = (width: number) => Block;

export interface Column {
  layout: Layout;
  /** Columns without a width share what the others leave. */
  width?: number;
  isRightAligned?: boolean;
}

interface BoxOptions {
  top?: number;
  bottom?: number;
  horizontal?: number;
  /** The class must not change the box's size. */
  className?: string;
}

/** Bounds the height of one block of text, so that it always fits on a page. */
const MAX_PARAGRAPHS = 16;

export const EMPTY_LAYOUT: Layout = () => ({ html: "", height: 0 });

/** Escapes `text`. Blank lines are dropped, and lines beyond `MAX_PARAGRAPHS` are joined. */
export function createText(text: string, styleName: TextStyleName): Layout {
  const font = TEXT_STYLES[styleName];
  const lines = text.split("\n").filter((line) => line.trim() !== "");
  const paragraphs = lines.slice(0, MAX_PARAGRAPHS);
  if (lines.length > MAX_PARAGRAPHS) paragraphs.push(lines.slice(MAX_PARAGRAPHS).join(" · "));

  return createStack(
    paragraphs.map((paragraph) => (width) => ({
      html: `<p class="${styleName}">${escapeMarkup(paragraph)}</p>`,
      height: estimateLineCount(paragraph, font, width) * font.lineHeight,
    })),
  );
}

/** Arranges `layouts` top to bottom. An empty one takes no gap. */
export function createStack(layouts: readonly Layout[], gap = 0): Layout {
  const spacerHtml = gap > 0 ? `<div style="height:${gap}px"></div>` : "";
  return (width) => {
    const blocks = layouts.map((layout) => layout(width)).filter(({ height }) => height > 0);
    return {
      html: blocks.map(({ html }) => html).join(spacerHtml),
      height: blocks.reduce((sum, { height }, index) => sum + height + (index > 0 ? gap : 0), 0),
    };
  };
}

/** Returns a width at which none of `texts` wraps. */
export function getColumnWidth(texts: readonly string[], styleName: TextStyleName): number {
  return Math.ceil(
    Math.max(...texts.map((text) => estimateTextWidth(text, TEXT_STYLES[styleName]))),
  );
}

/** Arranges `columns` left to right. */
export function createRow(
  columns: readonly Column[],
  gap: number,
  align: "start" | "center" = "start",
): Layout {
  return (width) => {
    const usedWidth = columns.reduce((sum, column) => sum + (column.width ?? 0) + gap, -gap);
    const flexibleCount = columns.filter((column) => column.width === undefined).length;
    const cells = columns.map((column) => {
      const columnWidth = column.width ?? (width - usedWidth) / flexibleCount;
      const { html, height } = column.layout(columnWidth);
      const style = `width:${columnWidth}px;text-align:${column.isRightAligned ? "right" : "left"}`;
      return { html: `<div style="${style}">${html}</div>`, height };
    });
    return {
      html: `<div class="row ${align}">${cells.map(({ html }) => html).join("")}</div>`,
      height: Math.max(...cells.map(({ height }) => height)),
    };
  };
}

export function createBox(
  layout: Layout,
  { top = 0, bottom = 0, horizontal = 0, className = "" }: BoxOptions,
): Layout {
  return (width) => {
    const { html, height } = layout(width - 2 * horizontal);
    return {
      html: `<div class="box ${className}" style="padding:${top}px ${horizontal}px ${bottom}px">${html}</div>`,
      height: top + height + bottom,
    };
  };
}
