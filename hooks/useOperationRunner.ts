import { translateErrorCode } from "@/locales";
import { reportFailure } from "@/services/api/errors";
import type { Session } from "@/services/session";
import { showToast } from "@/stores/toastStore";

import { useSession } from "./useSession";

/** Returns a function that runs a local write and, if it throws, shows the reason in a toast. */
export function useOperationRunner(): (
  operation: (session: Session) => void,
) => void {
  const session = useSession();
  return (operation) => {
    try {
      operation(session);
    } catch (error) {
      showToast(
        translateErrorCode(
          reportFailure(session.adapters.crashReporter, error).code,
        ),
      );
    }
  };
}
