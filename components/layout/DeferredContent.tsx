import { type ReactNode, useDeferredValue } from "react";

/** Renders `children` after the first frame, so that the screen around them opens at once. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? null : children;
}
