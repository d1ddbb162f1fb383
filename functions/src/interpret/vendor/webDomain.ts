import { splitPhraseList } from "../../data/phraseList";
import { SHARED_DOMAINS } from "../../data/vendors/thirdParties";

const SHARED_LABELS = new Set(splitPhraseList(SHARED_DOMAINS));

/** A host after "www.", "://" or "@", or any host under a generic top-level domain. */
const HOST_PATTERN =
  /(?:ww\. ?|:\/\/|@)((?:[a-z\d-]+\.)+[a-z]{2,})|(?<![a-z\d-])([a-z\d-]+\.(?:com|net|org|co\.uk))\b/;
const PUBLIC_SUFFIX_PATTERN = /(?:\.(?:com?|org|net))?\.[a-z]+$/;

/** Returns the main label of the first host in `text`, unless many businesses share that host. */
export function findDomain(text: string): string | null {
  const match = HOST_PATTERN.exec(text.toLowerCase());
  const label = (match?.[1] ?? match?.[2])?.replace(PUBLIC_SUFFIX_PATTERN, "").split(".").at(-1);
  return label && !SHARED_LABELS.has(label) ? label : null;
}
