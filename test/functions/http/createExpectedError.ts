export function createExpectedError(status, code) {
  return { status, body: { error: { code, message: expect.any(String) } } };
}
