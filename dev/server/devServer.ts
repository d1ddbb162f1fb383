import { createServer, type IncomingMessage, type Server } from "node:http";
import { json } from "node:stream/consumers";

import { z } from "zod";

import { PLANS } from "@/contract/subscription";
import { APP_URL, LOOPBACK_HOST, APP_PORT } from "@/dev/addresses";

import { printPdf } from "./printPdf";
import type { PurchaseSigner } from "./purchaseSigner";

const ALLOWED_ORIGINS = [APP_URL, `http://${LOOPBACK_HOST}:${APP_PORT}`];

const printRequestSchema = z.object({
  html: z.string(),
  page: z.object({ width: z.number(), height: z.number() }),
});
const signRequestSchema = z.object({ plan: z.enum(PLANS) });

/** Does the work of the stand-ins that a browser cannot do itself. */
export function createDevServer(signer: PurchaseSigner): Server {
  async function handleRequest(request: IncomingMessage): Promise<Buffer | string> {
    if (request.method === "OPTIONS") return "";
    if (request.url === "/print") {
      const { html, page } = printRequestSchema.parse(await json(request));
      return printPdf(html, page);
    }
    if (request.url === "/sign-purchase") {
      const { plan } = signRequestSchema.parse(await json(request));
      return JSON.stringify(signer.signPurchase(plan));
    }
    throw new Error(`no route for url "${request.url}"`);
  }

  return createServer((request, response) => {
    const origin = ALLOWED_ORIGINS.find((allowed) => allowed === request.headers.origin);
    if (origin) {
      response
        .setHeader("Access-Control-Allow-Origin", origin)
        .setHeader("Access-Control-Allow-Headers", "Content-Type");
    }
    handleRequest(request).then(
      (body) => response.end(body),
      (error: unknown) => {
        console.error(error);
        response.writeHead(500).end(String(error));
      },
    );
  });
}
