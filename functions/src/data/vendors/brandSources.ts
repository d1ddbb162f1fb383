import type { BuiltInCategory } from "../../../../contract/extraction";

/**
 * The expense category of each name-suggestion-index path. A path under `brands/` that is not
 * listed maps to "Other"; one under `operators/` or `transit/` is left out of the index.
 */
export const PATHS_BY_CATEGORY: Record<Exclude<BuiltInCategory, "Software" | "Other">, string[]> = {
  Meals: [
    ...["bar", "cafe", "fast_food", "ice_cream", "pub", "restaurant"].map(toAmenityPath),
    ...["alcohol", "bakery", "beverages", "butcher", "cheese", "chocolate"].map(toShopPath),
    ...["coffee", "confectionery", "convenience", "dairy", "deli", "frozen_food"].map(toShopPath),
    ...["greengrocer", "health_food", "pastry", "supermarket", "tea", "wholesale"].map(toShopPath),
  ],
  Travel: [
    "brands/amenity/car_rental",
    "brands/shop/travel_agency",
    "brands/tourism/hostel",
    "brands/tourism/hotel",
    "brands/tourism/motel",
  ],
  Transport: [
    ...["car_sharing", "car_wash", "charging_station", "fuel", "parking"].map(toAmenityPath),
    ...["car_parts", "car_repair", "tyres"].map(toShopPath),
    "operators/amenity/car_sharing",
    "transit/route/ferry",
    "transit/route/light_rail",
    "transit/route/subway",
    "transit/route/train",
    "transit/route/tram",
  ],
  Office: [
    ...["books", "copyshop", "printer_ink", "stationery"].map(toShopPath),
    "brands/amenity/post_office",
    "brands/office/coworking",
    "operators/amenity/post_office",
  ],
  Utilities: [
    "brands/office/telecommunication",
    "brands/shop/telecommunication",
    "operators/office/energy_supplier",
    "operators/office/water_utility",
  ],
  Equipment: [
    ...["appliance", "camera", "computer", "doityourself", "electrical"].map(toShopPath),
    ...["electronics", "furniture", "hardware", "hifi", "lighting"].map(toShopPath),
    ...["mobile_phone", "musical_instrument", "tool_hire", "trade"].map(toShopPath),
  ],
};

/** Banks and card acquirers appear on other businesses' receipts; the rest issue none. */
export const EXCLUDED_PATHS = [
  ...["atm", "bank", "money_transfer", "payment_centre", "payment_terminal"].map(toAmenityPath),
  ...["bicycle_rental", "parcel_locker", "recycling", "vending_machine"].map(toAmenityPath),
  "brands/advertising/totem",
  "brands/man_made/charge_point",
  "brands/office/government",
  "brands/shop/mall",
];

function toAmenityPath(value: string): string {
  return `brands/amenity/${value}`;
}

function toShopPath(value: string): string {
  return `brands/shop/${value}`;
}
