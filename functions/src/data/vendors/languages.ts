import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { pt } from "./pt";

export const VENDOR_TERMS_BY_LANGUAGE = { en, de, fr, es, pt };
