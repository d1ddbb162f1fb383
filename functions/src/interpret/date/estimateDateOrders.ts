import { type DateOrder, DEFAULT_DATE_ORDERS } from "../../data/regions/region";
import type { TaggedDocument } from "../tag/taggedDocument";

/** How much likelier an order is once another date of the document can only be read that way. */
const DEMONSTRATED_ORDER_FACTOR = 200;

/** Returns the probability of each order of numeric dates, from the country and the other dates. */
export function estimateDateOrders({ rows, regions }: TaggedDocument): Record<DateOrder, number> {
  const demonstratedOrders = rows
    .flatMap(({ dates }) =>
      dates.filter(({ hasFixedOrder, isLoose }) => !hasFixedOrder && !isLoose),
    )
    .map(({ readings }) => readings.filter(({ order }) => order !== "yearFirst"))
    .flatMap((readings) => (readings.length === 1 ? readings.map(({ order }) => order) : []));
  const getWeight = (order: DateOrder) =>
    (demonstratedOrders.includes(order) ? DEMONSTRATED_ORDER_FACTOR : 1) *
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
