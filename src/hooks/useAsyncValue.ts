import { useEffect, useEffectEvent, useState } from "react";

/**
 * Returns what `loader` gives for `key`: undefined while it loads, and null if `key` is null or
 * `loader` rejects. A recycled list row never sees the value of its previous key.
 */
export function useAsyncValue<Value>(
  key: string | null,
  loader: (key: string) => Promise<Value | null>,
): Value | null | undefined {
  const [loaded, setLoaded] = useState<{ key: string; value: Value | null }>();
  const loadValue = useEffectEvent(loader);

  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    void loadValue(key)
      .catch(() => null)
      .then((value) => isCurrent && setLoaded({ key, value }));
    return () => {
      isCurrent = false;
    };
  }, [key]);

  if (key === null) return null;
  return loaded?.key === key ? loaded.value : undefined;
}
