import { createExtractor } from "@/src/services/device/extractor";
import { startExtractionServer } from "@/test/doubles/extractionServer";
import { buildExtractionResult, PRO_ENTITLEMENT } from "@/test/fixtures/records";

async function appendUriAsContent(body, partName, { uri, name }) {
  body.append(partName, new Blob([uri]), name);
}

function sendRequest(url, { timeoutMs, ...request } = {}) {
  return createExtractor({ url, appendFilePart: appendUriAsContent, timeoutMs })({
    files: [
      { uri: "top", name: "receipt.jpg" },
      { uri: "bottom", name: "receipt.jpg" },
    ],
    installId: "install-1",
    region: "FR",
    priority: false,
    purchaseProof: null,
    signal: new AbortController().signal,
    ...request,
  });
}

async function callStubServer(behavior, request) {
  const server = await startExtractionServer(behavior);
  const response = await sendRequest(server.url, request).finally(server.stop);
  return { response, upload: server.uploads[0] };
}

test("a JSON answer is returned as the result", async () => {
  expect((await callStubServer()).response).toEqual({
    type: "success",
    result: buildExtractionResult(),
  });
});

test("the upload carries the fields of the contract", async () => {
  const { upload } = await callStubServer(
    {},
    { priority: true, purchaseProof: PRO_ENTITLEMENT.proof },
  );

  expect(Object.fromEntries(upload)).toMatchObject({
    installId: "install-1",
    region: "FR",
    priority: "true",
    purchaseProof: JSON.stringify(PRO_ENTITLEMENT.proof),
  });
});

test("slices are sent in order as repeated file parts", async () => {
  const { upload } = await callStubServer();

  expect(await Promise.all(upload.getAll("file").map((file) => file.text()))).toEqual([
    "top",
    "bottom",
  ]);
});

test("a refusal by the function is permanent", async () => {
  const { response } = await callStubServer({
    status: 422,
    body: { error: { code: "tooManyPages", message: "" } },
  });

  expect(response).toEqual({ type: "permanentFailure", failure: "tooManyPages" });
});

test.each([
  ["a 5xx", { status: 503, body: "Service Unavailable" }],
  ["a captive portal's page", { status: 200, body: "<html></html>" }],
  ["a proxy's 403", { status: 403, body: "Forbidden" }],
  ["a result with an invalid currency", { body: buildExtractionResult({ currency: "€" }) }],
])("%s is a transient failure", async (_name, behavior) => {
  expect((await callStubServer(behavior)).response).toEqual({
    type: "transientFailure",
    failure: "server",
  });
});

test("a 429 passes on its Retry-After", async () => {
  const { response } = await callStubServer({ status: 429, headers: { "Retry-After": "7" } });

  expect(response).toEqual({ type: "transientFailure", failure: "busy", retryAfterMs: 7000 });
});

test("a call that outlasts the timeout is aborted", async () => {
  const { response } = await callStubServer({ delayMs: 30_000 }, { timeoutMs: 300 });

  expect(response).toEqual({ type: "transientFailure", failure: "timeout" });
});

test("an unreachable function is a network failure", async () => {
  const server = await startExtractionServer();
  server.stop();

  expect(await sendRequest(server.url)).toEqual({ type: "transientFailure", failure: "network" });
});
