import type { BuiltInCategory } from "../../../../contract/extraction";

/**
 * The expense category of each name-suggestion-index path. A path under `brands/` that is not
 * listed maps to "Other"; one under `operators/` or `transit/` is left out of the index.
 */
export const PATHS_BY_CATEGORY: Record<Exclude<BuiltInCategory, "Software" | "Other">, string[]> = {
  Meals: [
    ...["bar", "cafe", "fast_food", "ice_cream", "pub", "restaurant"].map(getAmenityPath),
    ...["alcohol", "bakery", "beverages", "butcher", "cheese", "chocolate"].map(getShopPath),
    ...["coffee", "confectionery", "convenience", "dairy", "deli", "frozen_food"].map(getShopPath),
    ...["greengrocer", "health_food", "pastry", "supermarket", "tea", "wholesale"].map(getShopPath),
  ],
  Travel: [
    "brands/amenity/car_rental",
    "brands/shop/travel_agency",
    "brands/tourism/hostel",
    "brands/tourism/hotel",
    "brands/tourism/motel",
  ],
  Transport: [
    ...["car_sharing", "car_wash", "charging_station", "fuel", "parking"].map(getAmenityPath),
    ...["car_parts", "car_repair", "tyres"].map(getShopPath),
    "operators/amenity/car_sharing",
    "transit/route/ferry",
    "transit/route/light_rail",
    "transit/route/subway",
    "transit/route/train",
    "transit/route/tram",
  ],
  Office: [
    ...["books", "copyshop", "printer_ink", "stationery"].map(getShopPath),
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
    ...["appliance", "camera", "computer", "doityourself", "electrical"].map(getShopPath),
    ...["electronics", "furniture", "hardware", "hifi", "lighting"].map(getShopPath),
    ...["mobile_phone", "musical_instrument", "tool_hire", "trade"].map(getShopPath),
  ],
};

/** Banks and card acquirers appear on other businesses' receipts; the rest issue none. */
export const EXCLUDED_PATHS = [
  ...["atm", "bank", "money_transfer", "payment_centre", "payment_terminal"].map(getAmenityPath),
  ...["bicycle_rental", "parcel_locker", "recycling", "vending_machine"].map(getAmenityPath),
  "brands/advertising/totem",
  "brands/man_made/charge_point",
  "brands/office/government",
  "brands/shop/mall",
];

function getAmenityPath(value: string): string {
  return `brands/amenity/${value}`;
}

function getShopPath(value: string): string {
  return `brands/shop/${value}`;
}
