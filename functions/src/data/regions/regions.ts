import { AMERICAS } from "./americas";
import { EUROPE } from "./europe";
import { OTHER_CONTINENTS } from "./otherContinents";
import type { Region } from "./region";

export const REGIONS: Region[] = [...AMERICAS, ...EUROPE, ...OTHER_CONTINENTS];
