import { XMLParser } from "fast-xml-parser";

/** Child elements by local name. `#text` and the `@_` attribute keys hold strings. */
export interface XmlElement {
  [key: string]: XmlElement[] | string | undefined;
}

const parser = new XMLParser({
  alwaysCreateTextNode: true,
  // Also enables numeric character references.
  htmlEntities: true,
  ignoreAttributes: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  parseTagValue: false,
  removeNSPrefix: true,
});

/** Returns the document node, or null if `xml` is not well-formed. */
export function parseXml(xml: string): XmlElement | null {
  try {
    return parser.parse(xml.trim(), true);
  } catch {
    return null;
  }
}

/** Returns all descendants of `parent` at `path`, which is local names joined by `/`. */
export function findElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path.split("/")) {
    elements = elements.flatMap(({ [name]: children }) =>
      Array.isArray(children) ? children : [],
    );
  }
  return elements;
}

function getText(element: XmlElement | undefined): string | undefined {
  const text = element?.["#text"];
  return typeof text === "string" ? text : undefined;
}

export function findText(parent: XmlElement | undefined, path: string): string | undefined {
  return getText(findElements(parent, path)[0]);
}

/** Like `findText`, but skips an amount that is repeated in the seller's accounting currency. */
export function findTextInCurrency(
  parent: XmlElement | undefined,
  path: string,
  currency: string | undefined,
): string | undefined {
  const amounts = findElements(parent, path);
  return getText(amounts.find((amount) => (amount["@_currencyID"] ?? currency) === currency));
}
