export function createTaskMonitor() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: jest.fn(), cancelTask: () => controller.abort() };
}
