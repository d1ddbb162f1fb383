import { useMemo } from "react";

import { type Session, useSession } from "./useSession";

type Action = (context: Session, ...parameters: never[]) => unknown;

type BoundActions<Actions> = {
  [Name in keyof Actions]: Actions[Name] extends (
    context: Session,
    ...parameters: infer Parameters
  ) => infer Result
    ? (...parameters: Parameters) => Result
    : never;
};

/** Supplies each action's first parameter. `actions` must be a module-level constant. */
export function useActions<Actions extends Record<string, Action>>(
  actions: Actions,
): BoundActions<Actions> {
  const session = useSession();
  return useMemo(() => {
    const entries = Object.entries(actions).map(([name, action]) => [
      name,
      action.bind(null, session),
    ]);
    return Object.fromEntries(entries) as BoundActions<Actions>;
  }, [actions, session]);
}
