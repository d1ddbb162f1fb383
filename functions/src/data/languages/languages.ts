import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import type { Language } from "./language";
import { nl } from "./nl";
import { pt } from "./pt";

/** The first language wins a tied vote. */
export const LANGUAGES: Language[] = [en, de, fr, es, pt, it, nl];
