import sharp from "sharp";

import { deleteInvoice } from "@/src/actions/invoices/deleteInvoice";
import { removeLogo, saveLogo } from "@/src/actions/invoices/profile";
import { recoverPickedPhotos } from "@/src/actions/photoPicker";
import { createEmptyProfile } from "@/src/domain/invoices/businessProfile";
import { createProfileFormSchema, formatProfile } from "@/src/domain/invoices/profileForm";
import { createTestContext } from "@/test/doubles/testContext";

import {
  createInvoice,
  createPickedImage,
  editInvoice,
  findErrors,
  listMediaFiles,
  readPrintedHtml,
  VALID_IBAN,
} from "./invoiceContext";

describe("the profile form", () => {
  const schema = createProfileFormSchema(".");
  const emptyValues = formatProfile(createEmptyProfile("EUR"));

  test.each([
    [{}, {}],
    [{ iban: "DE78 0000 0000 1234 5678 90" }, { iban: "invalidIban" }],
    [{ bic: "TEST" }, { bic: "invalidBic" }],
    [{ email: "hello" }, { email: "invalidEmail" }],
    [{ nextInvoiceNo: "" }, { nextInvoiceNo: "required" }],
    [{ nextInvoiceNo: "0" }, { nextInvoiceNo: "notPositive" }],
    [{ nextInvoiceNo: "1.5" }, { nextInvoiceNo: "tooManyDecimals" }],
    [{ nextInvoiceNo: "1000000000" }, { nextInvoiceNo: "tooLarge" }],
  ])("with %j has the errors %j", (changes, expected) => {
    expect(findErrors(schema, { ...emptyValues, ...changes })).toEqual(expected);
  });

  test.each(["de79 0000 0000 1234 5678 90", "IBAN: DE79\u00a00000-0000-1234-5678-90 "])(
    "accepts the IBAN %j",
    (iban) => {
      expect(schema.parse({ ...emptyValues, iban }).iban).toBe(VALID_IBAN);
    },
  );
});

describe("a logo file", () => {
  let context;
  let logoUri;

  beforeEach(async () => {
    context = await createTestContext();
    await saveLogo(context, await createPickedImage(context));
    logoUri = context.store.getState().profile.logoUri;
  });

  test("is a PNG of at most 640 pixels", async () => {
    const { media, fileSystem } = context.services;
    const metadata = await sharp(fileSystem.readBytes(await media.get(logoUri))).metadata();
    expect(metadata).toMatchObject({ format: "png", width: 640, height: 160 });
  });

  test("is removed when it is replaced and no invoice has it", async () => {
    await saveLogo(context, await createPickedImage(context));
    expect(await context.services.media.get(logoUri)).toBeNull();
  });

  test("stays while an invoice has it", async () => {
    await createInvoice(context);
    const second = await createInvoice(context);
    await removeLogo(context);
    await deleteInvoice(context, second.id);
    expect(await context.services.media.get(logoUri)).not.toBeNull();
  });

  test("stays while the profile has it", async () => {
    await deleteInvoice(context, (await createInvoice(context)).id);
    expect(await context.services.media.get(logoUri)).not.toBeNull();
  });

  test("is removed with the last invoice that has it", async () => {
    const invoice = await createInvoice(context);
    await removeLogo(context);
    await deleteInvoice(context, invoice.id);
    expect(await listMediaFiles(context)).toEqual([]);
  });

  test("is removed when the last invoice that has it takes the current profile", async () => {
    const invoice = await createInvoice(context);
    await removeLogo(context);
    await editInvoice(context, invoice);
    expect(await listMediaFiles(context)).toEqual([]);
  });

  test("stays when its replacement cannot be decoded", async () => {
    const uri = context.services.fileSystem.writeBytes("cache/broken.png", "not an image");
    await expect(saveLogo(context, uri)).rejects.toThrow();
    expect(context.store.getState().profile.logoUri).toBe(logoUri);
  });

  test("that is missing does not prevent printing", async () => {
    const invoice = await createInvoice(context);
    await context.services.media.remove(logoUri);
    expect(await readPrintedHtml(context, invoice)).not.toContain("<img");
  });
});

test("a logo picked while Android restarted the app becomes the logo, not a receipt", async () => {
  const context = await createTestContext({ settings: { photoPickPurpose: "logo" } });
  context.services.pickers.recoverPickedPhotos.mockResolvedValue([
    await createPickedImage(context),
  ]);
  await recoverPickedPhotos(context);
  const { profile, expenses } = context.store.getState();
  expect(profile.logoUri).toMatch(/\.png$/);
  expect(expenses.size).toBe(0);
});
