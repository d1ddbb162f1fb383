import { interpretText } from "../interpretText";

function getCategory(vendor: string, ...descriptions: string[]) {
  const itemRows = descriptions.map((description) => `${description.padEnd(40)}10.00`);
  const totalRow = `${"Total".padEnd(40)}${descriptions.length * 10}.00`;
  return interpretText([vendor, ...itemRows, totalRow].join("\n")).suggestedCategory;
}

test.each([
  ["Pingo Doce", "Meals"],
  ["Novotel Lyon Centre", "Travel"],
  ["Ryanair DAC", "Travel"],
  ["Galp", "Transport"],
  ["Uber B.V.", "Transport"],
  ["Uber Eats", "Meals"],
  ["Staples", "Office"],
  ["Figma, Inc.", "Software"],
  ["Vodafone GmbH", "Utilities"],
  ["Leroy Merlin", "Equipment"],
  ["Sephora", "Other"],
])("the brand %s suggests %s", (vendor, expectedCategory) => {
  expect(getCategory(vendor, "Ref 4471")).toBe(expectedCategory);
});

test.each([
  ["Landbäckerei Huber", "Meals"],
  ["Pastelaria Aurora", "Meals"],
  ["Hôtel des Tilleuls", "Travel"],
  ["Gasolinera El Pino", "Transport"],
  ["Papelaria Central", "Office"],
  ["Stadtwerke Lindau", "Utilities"],
  ["Quincaillerie Morel", "Equipment"],
  ["Farmacia Ortega", "Other"],
])("the kind of business in %s suggests %s", (vendor, expectedCategory) => {
  expect(getCategory(vendor, "Ref 4471")).toBe(expectedCategory);
});

test.each([
  ["Bacalhau à Brás", "Meals"],
  ["Übernachtung Einzelzimmer", "Travel"],
  ["Taxe de séjour", "Travel"],
  ["Gasóleo simples", "Transport"],
  ["Toner cartridge", "Office"],
  ["Pro plan, 3 seats", "Software"],
  ["Hébergement web", "Software"],
  ["Dedicated server", "Software"],
  ["Potencia contratada", "Utilities"],
  ["USB keyboard", "Equipment"],
])("the item %s suggests %s", (description, expectedCategory) => {
  expect(getCategory("Norvane", description)).toBe(expectedCategory);
});

test("a meal in a hotel is a meal", () => {
  expect(getCategory("Hotel Norvane", "Tomato soup", "Steak", "Red wine")).toBe("Meals");
});

test("a hotel stay with a meal is travel", () => {
  expect(getCategory("Hotel Norvane", "Accommodation", "Dinner")).toBe("Travel");
});

test("fuel from a supermarket is transport", () => {
  expect(getCategory("Tesco", "Unleaded pump 4")).toBe("Transport");
});

test("a kind of business in the address does not outweigh the items", () => {
  expect(getCategory("Norvane\n4 Market Street", "HDMI cable")).toBe("Equipment");
});

test("a document without clues is Other", () => {
  expect(getCategory("Norvane", "Ref 4471")).toBe("Other");
});
