// At four bytes a character, this stays within the 255 bytes that file systems allow.
const MAX_STEM_CHARACTERS = 56;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} .,&()+_-]/gu;

/** Turns any text into a file name that is valid in URIs, ZIP files and every common file system. */
export function createFileName(stem: string, extension: string): string {
  const safeText = stem.replace(/['’]/g, "").replace(UNSAFE_CHARACTERS, " ").replace(/ +/g, " ");
  const characters = [...safeText.replace(/^[ .]+/, "")].slice(0, MAX_STEM_CHARACTERS);
  return `${characters.join("").replace(/[ .]+$/, "") || "Plumslip"}.${extension}`;
}
