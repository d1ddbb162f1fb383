import type { Block } from "./blocks";

/** An unbreakable part of the invoice. */
export interface FlowBlock extends Block {
  isTableRow?: boolean;
}

interface PaginationOptions {
  /** The height that a page has for blocks, in CSS pixels. */
  maxHeight: number;
  /** Starts every page but the first. */
  pageHeader: Block;
  /** Precedes the first table row of each page. */
  tableHeading: Block;
}

/** Distributes `blocks` over pages in order. No page is empty and no block is split. */
export function paginateBlocks(
  blocks: readonly FlowBlock[],
  { maxHeight, pageHeader, tableHeading }: PaginationOptions,
): Block[][] {
  function appendBlock(page: readonly FlowBlock[], block: FlowBlock): FlowBlock[] {
    const needsHeading = block.isTableRow && !page.includes(tableHeading);
    return needsHeading ? [...page, tableHeading, block] : [...page, block];
  }

  const fullPages: Block[][] = [];
  let page: FlowBlock[] = [];
  for (const block of blocks.filter(({ height }) => height > 0)) {
    const extendedHeight = appendBlock(page, block).reduce((sum, { height }) => sum + height, 0);
    if (page.length > 0 && extendedHeight > maxHeight) {
      fullPages.push(page);
      page = [pageHeader];
    }
    page = appendBlock(page, block);
  }
  return [...fullPages, page];
}
