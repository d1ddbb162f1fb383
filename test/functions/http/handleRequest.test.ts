import * as logger from "firebase-functions/logger";

import { MAX_UPLOAD_BYTES } from "@/contract/extraction";
import { handleRequest } from "@/functions/src/http/handleRequest";
import { Scheduler } from "@/functions/src/pool/scheduler";

import { createExpectedError } from "./createExpectedError";
import { hostFunction } from "./hostFunction";
import { sendRequest, uploadFiles } from "./uploadFiles";
import { createFakeWorkerPool } from "../pool/createFakeWorkerPool";

jest.mock("firebase-functions/logger");

const services = {
  verifyProof: async (proofJson) => proofJson === "valid",
  scheduler: new Scheduler({
    concurrency: 1,
    queueLimits: { perInstall: 0, perAddress: 0, total: 0 },
    queueTimeoutMs: 1000,
  }),
  workerPool: createFakeWorkerPool(),
};
let url;
let server;

beforeAll(async () => {
  ({ url, server } = await hostFunction((request, response) =>
    handleRequest(services, request, response),
  ));
});

afterAll(async () => {
  server.close();
  await services.workerPool.terminateWorkers();
});

describe("an upload", () => {
  test("reaches the worker with its slices in order", async () => {
    const slices = ["1", "2", "3", "4", "5"];
    expect((await uploadFiles(url, slices)).body.contents).toEqual(slices);
  });

  test("of exactly 10 MiB reaches the worker whole", async () => {
    const { body } = await uploadFiles(url, [Buffer.alloc(MAX_UPLOAD_BYTES)]);
    expect(body.byteCounts).toEqual([MAX_UPLOAD_BYTES]);
  });

  test.each([
    ["DE", "DE"],
    ["br", "BR"],
    ["419", null],
    ["", null],
  ])("with the region %j passes on %j", async (region, expected) => {
    const { body } = await uploadFiles(url, ["receipt"], { fields: { region } });
    expect(body.region).toBe(expected);
  });

  test("is scheduled under its address, install id and granted priority", async () => {
    const runTask = jest.spyOn(services.scheduler, "runTask");
    await uploadFiles(url, ["receipt"], {
      fields: { installId: "phone", priority: "true", purchaseProof: "valid" },
      headers: { "X-Forwarded-For": "192.0.2.7" },
    });
    const expectedCaller = { address: "192.0.2.7", installId: "phone", priority: "pro" };
    expect(runTask).toHaveBeenLastCalledWith(expectedCaller, expect.any(Function));
  });

  test("gets a response that must not be cached", async () => {
    const { headers } = await uploadFiles(url, ["receipt"]);
    expect(headers.get("Cache-Control")).toBe("no-store");
  });
});

test.each([
  ["a valid proof", { priority: "true", purchaseProof: "valid" }, "pro"],
  ["a forged proof", { priority: "true", purchaseProof: "forged" }, "free"],
  ["an oversized proof", { priority: "true", purchaseProof: "x".repeat(100_000) }, "free"],
  ["no proof", { priority: "true" }, "free"],
  ["a proof but no request for priority", { purchaseProof: "valid" }, "free"],
])("a scan with %s is served at the right priority", async (_name, fields, expected) => {
  const { status, headers } = await uploadFiles(url, ["receipt"], { fields });
  expect([status, headers.get("X-Scan-Priority")]).toEqual([200, expected]);
});

describe("a refusal", () => {
  const halfOfLimit = Buffer.alloc(MAX_UPLOAD_BYTES / 2);

  test.each([
    ["no file", [], 400, "badRequest"],
    ["six slices", Array(6).fill("slice"), 400, "badRequest"],
    ["a hundred parts", Array(100).fill("slice"), 400, "badRequest"],
    ["an empty slice", ["slice", ""], 400, "emptyFile"],
    ["slices one byte over the limit", [halfOfLimit, halfOfLimit, "x"], 413, "fileTooLarge"],
    ["a file that the worker refuses", ["refuse"], 422, "corruptFile"],
    ["a file that crashes the worker", ["exit"], 500, "internal"],
  ])("answers %s", async (_name, files, status, code) => {
    expect(await uploadFiles(url, files)).toMatchObject(createExpectedError(status, code));
  });

  test("answers a missing install id", async () => {
    const response = await uploadFiles(url, ["receipt"], { fields: { installId: "" } });
    expect(response).toMatchObject(createExpectedError(400, "badRequest"));
  });

  test.each([
    ["JSON", "application/json", "{}"],
    ["no boundary", "multipart/form-data", "text"],
    ["no content", "multipart/form-data; boundary=b", undefined],
    [
      "malformed part headers",
      "multipart/form-data; boundary=b",
      "--b\r\n\0\r\n\r\nx\r\n--b\r\n\0\r\n\r\nx\r\n--b--",
    ],
    [
      "a truncated file",
      "multipart/form-data; boundary=b",
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nreceipt',
    ],
  ])("answers a body with %s", async (_name, contentType, body) => {
    const headers = { "Content-Type": contentType };
    const response = await sendRequest(url, { method: "POST", headers, body });
    expect(response).toMatchObject(createExpectedError(400, "badRequest"));
  });

  test("of another method names the allowed one", async () => {
    const response = await sendRequest(url, { method: "GET" });
    expect(response).toMatchObject(createExpectedError(405, "methodNotAllowed"));
    expect(response.headers.get("Allow")).toBe("POST");
  });

  test("by a full queue says when to retry", async () => {
    const otherCaller = { address: "192.0.2.9", installId: "other", priority: "free" };
    const response = await services.scheduler.runTask(otherCaller, () =>
      uploadFiles(url, ["receipt"]),
    );
    expect(response).toMatchObject(createExpectedError(429, "busy"));
    expect(response.headers.get("Retry-After")).toBe("10");
  });
});

describe("an unexpected error whose message quotes the document", () => {
  test("is not repeated in the response", async () => {
    const { body } = await uploadFiles(url, ["throw"]);
    expect(body).toEqual({
      error: { code: "internal", message: "Extraction failed unexpectedly." },
    });
  });

  test("is logged with its type and stack frames only", async () => {
    await uploadFiles(url, ["throw"], { fields: { installId: "CONFIDENTIAL" } });
    expect(logger.write).toHaveBeenLastCalledWith({
      severity: "ERROR",
      message: "Unexpected SyntaxError",
      frames: expect.arrayContaining([expect.stringContaining("fakeWorker.js")]),
    });
    expect(JSON.stringify(logger.write.mock.calls)).not.toContain("CONFIDENTIAL");
  });
});
