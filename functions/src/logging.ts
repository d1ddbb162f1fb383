import { types } from "node:util";

import * as logger from "firebase-functions/logger";

/** Logs the type and stack frames of `error`. Its message could quote a document, so it is left out. */
export function logUnexpectedError(error: unknown): void {
  const { name, message, stack = "" } = types.isNativeError(error) ? error : new Error();
  const frames = stack.replace(message, "").match(/(?<=^ {4}at ).+/gm);
  logger.write({ severity: "ERROR", message: `Unexpected ${name}`, frames });
}
