import type { TaggedDate } from "./taggedDocument";
import type { DateOrder } from "../../data/regions/region";

/** Returns the order of day and month that dates such as 23/04/2026 prove, unless they conflict. */
export function findProvenDateOrder(rows: { dates: TaggedDate[] }[]): DateOrder | null {
  const orders = new Set(
    rows
      .flatMap(({ dates }) =>
        dates.filter(({ hasFixedOrder, quality }) => !hasFixedOrder && quality === "strict"),
      )
      .map(({ readings }) => readings.filter(({ order }) => order !== "yearFirst"))
      .flatMap((readings) => (readings.length === 1 ? readings.map(({ order }) => order) : [])),
  );
  const [order = null] = orders;
  return orders.size === 1 ? order : null;
}
