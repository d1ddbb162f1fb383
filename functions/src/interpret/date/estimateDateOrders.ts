import { type DateOrder, DEFAULT_DATE_ORDERS } from "../../data/regions/region";
import { findProvenDateOrder } from "../tag/findProvenDateOrder";
import type { TaggedDocument } from "../tag/taggedDocument";

/** The factor on an order that another date of the document rules out. */
const DISPROVEN_ORDER_FACTOR = 0.005;

/** Returns the probability of each order of numeric dates, from the country and the other dates. */
export function estimateDateOrders({ rows, regions }: TaggedDocument): Record<DateOrder, number> {
  const provenOrder = findProvenDateOrder(rows);
  const isDisproven = (order: DateOrder) =>
    provenOrder !== null && order !== provenOrder && order !== "yearFirst";
  const getWeight = (order: DateOrder) =>
    (isDisproven(order) ? DISPROVEN_ORDER_FACTOR : 1) *
    regions.reduce(
      (sum, { region, probability }) =>
        sum + probability * (region.dateOrders ?? DEFAULT_DATE_ORDERS)[order],
      0,
    );

  const [dayFirst, monthFirst, yearFirst] = [
    getWeight("dayFirst"),
    getWeight("monthFirst"),
    getWeight("yearFirst"),
  ];
  const weightSum = dayFirst + monthFirst + yearFirst;
  return {
    dayFirst: dayFirst / weightSum,
    monthFirst: monthFirst / weightSum,
    yearFirst: yearFirst / weightSum,
  };
}
