import type { ExtractedLineItem } from "../../../../contract/extraction";
import { TABLE_WEIGHTS } from "../../data/items/weights";
import { sumAmounts } from "../arithmetic";
import { type Features, scoreFeatures, sortByScore } from "../scoring";
import { classifyRow } from "./classifyRow";
import { type Block, findBlocks } from "./findBlocks";
import { findPriceColumns } from "./findPriceColumns";
import { readItems, type TableEntry } from "./readItems";
import type { TaggedDocument } from "../tag/taggedDocument";

export interface ItemTable {
  items: ExtractedLineItem[];
  sum: number;
  /** How much the rows look like the item table, before their sum is compared with any total. */
  score: number;
}

interface TableDraft {
  entries: TableEntry[];
  features: Features<keyof typeof TABLE_WEIGHTS>;
}

const MAX_ROW_COUNT = 600;
const MAX_BLOCK_COUNT = 10;

/** Proposes whole tables of line items, the most plausible first. */
export function proposeItemTables({ rows }: TaggedDocument): ItemTable[] {
  const blocks = findBlocks(rows.slice(0, MAX_ROW_COUNT).map(classifyRow)).slice(
    0,
    MAX_BLOCK_COUNT,
  );
  const draftsByBlock = blocks.map(readBlock);
  const mainDrafts = draftsByBlock.flatMap((drafts) => drafts.slice(0, 1));
  const tables = [...draftsByBlock.flat(), ...mergeDrafts(mainDrafts)]
    .flatMap(listAdjustmentVariants)
    .map(createTable);
  return sortByScore(tables);
}

/** Reads the block once for each column of prices. */
function readBlock({ rows, ...position }: Block, blockIndex: number): TableDraft[] {
  return findPriceColumns(rows)
    .map((column) => readItems(rows, column))
    .filter((entries) => entries.some(({ isAdjustment }) => !isAdjustment))
    .map((entries, columnIndex) => ({
      entries,
      features: { ...position, isFirstBlock: blockIndex === 0, isInnerColumn: columnIndex > 0 },
    }));
}

/** Joins each run of consecutive blocks, since page breaks and section totals split a table. */
function mergeDrafts(drafts: TableDraft[]): TableDraft[] {
  return drafts.flatMap(({ features }, startIndex) =>
    drafts.slice(startIndex + 1).map((_, offset) => ({
      entries: drafts.slice(startIndex, startIndex + offset + 2).flatMap(({ entries }) => entries),
      features: { ...features, mergedBlockCount: Math.log2(offset + 2) },
    })),
  );
}

/** A printed discount may already be part of the prices, so both readings are proposed. */
function listAdjustmentVariants({ entries, features }: TableDraft): TableDraft[] {
  const goods = entries.filter(({ isAdjustment }) => !isAdjustment);
  const variants = [{ entries: goods, features }];
  if (goods.length < entries.length) {
    variants.push({ entries, features: { ...features, hasAdjustments: true } });
  }
  return variants;
}

function createTable({ entries, features }: TableDraft): ItemTable {
  const items = entries.map(({ item }) => item);
  const logItemCount = Math.log(entries.filter(({ isAdjustment }) => !isAdjustment).length);
  const productShare = entries.filter(({ isProduct }) => isProduct).length / entries.length;
  return {
    items,
    sum: sumAmounts(items.map(({ amount }) => amount)),
    score: scoreFeatures({ ...features, logItemCount, productShare }, TABLE_WEIGHTS),
  };
}
