import { render } from "@testing-library/react-native";

import { createSession, SessionContext } from "@/src/hooks/useSession";
import { LocalizerContext } from "@/src/hooks/useText";
import { createLocalizer } from "@/src/i18n/localizer";

export function renderInSession(context, children) {
  render(
    <SessionContext value={createSession(context)}>
      <LocalizerContext value={createLocalizer("en", context.services.regionalFormat)}>
        {children}
      </LocalizerContext>
    </SessionContext>,
  );
}
