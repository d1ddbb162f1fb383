import { getAutofillValues } from "@/src/domain/invoices/clientAutofill";
import { formatClient } from "@/src/domain/invoices/clientForm";
import { indexById } from "@/src/store/state";
import { buildClient } from "@/test/fixtures/invoices";

const client = buildClient({ name: "Northwind Studio", address: "2 New Quay" });
const CONTEXT = {
  initialValues: formatClient({ ...client, address: "1 Old Quay" }),
  clients: indexById([client, buildClient({ name: "Birch", address: "9 Mill Lane" })]),
  language: "en",
};

test.each([
  ["the initial name", "northwind studio", "1 Old Quay"],
  ["a corrected name", "Northwind Studios", "1 Old Quay"],
  ["another client's name", "birch", "9 Mill Lane"],
  ["a new name", "Birch & Sons", ""],
])("%s, %j, gives the address %j", (_description, name, expectedAddress) => {
  expect(getAutofillValues(name, CONTEXT).address).toBe(expectedAddress);
});
