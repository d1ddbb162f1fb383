import fc from "fast-check";

import { foldText } from "@/functions/src/interpret/text/foldText";
import { createPhraseMatcher } from "@/functions/src/interpret/text/phraseMatcher";

const PHRASES = ["total", "sub total", "s total", "due", "tip", "rückgeld"];
const matchPhrases = createPhraseMatcher(PHRASES.map((phrase) => [phrase, phrase]));

test.each([
  ["SUB-T0TAL", ["sub total"]],
  ["S U B T O T A L", ["sub total"]],
  ["TOTALDUE", ["total", "due"]],
  ["Ruckge1d", ["rückgeld"]],
  ["Sales total", ["total"]],
  ["Multiple tipo", []],
])("matches %s as %j", (text, expectedPhrases) => {
  expect(matchPhrases(foldText(text)).flatMap(({ values }) => values)).toEqual(expectedPhrases);
});

test("reports the span of a match in the original text", () => {
  expect(matchPhrases(foldText("** Sub Total: 4.00"))).toMatchObject([{ start: 3, end: 12 }]);
});

test("folding keeps the length of any text, so that spans stay valid", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(foldText(text)).toHaveLength(text.length);
    }),
  );
});
