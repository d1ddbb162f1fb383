import { isSameAmount } from "../../arithmetic";

/** The highest VAT rate is Hungary's 27 %. */
export const MAX_TAX_PERCENT = 28;

export function isPlausibleTax(tax: number, net: number): boolean {
  return tax > 0 && tax * 100 <= net * MAX_TAX_PERCENT;
}

export function isTaxOfNet(tax: number, net: number, percent: number, tolerance: number): boolean {
  return isSameAmount(tax, (net * percent) / 100, tolerance);
}

export function isTaxOfGross(
  tax: number,
  gross: number,
  percent: number,
  tolerance: number,
): boolean {
  return isSameAmount(tax, (gross * percent) / (100 + percent), tolerance);
}

/** True where `tax` is the difference between one of `nets` and one of `grosses`. */
export function isTaxBetween(tax: number, nets: number[], grosses: number[]): boolean {
  return nets.some(
    (net) => isPlausibleTax(tax, net) && grosses.some((gross) => isSameAmount(net + tax, gross)),
  );
}
