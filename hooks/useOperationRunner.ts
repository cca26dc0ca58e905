import { translateErrorCode } from "@/locales";
import { reportFailure } from "@/services/api/errors";
import type { Session } from "@/services/session";
import { showToast } from "@/stores/toastStore";

import { useDoubleTapGuard } from "./useDoubleTapGuard";
import { useSession } from "./useSession";

export type OperationRunner = (operation: (session: Session) => void) => void;

/** Returns a function that runs a local write and, if it throws, shows the reason in a toast. */
export function useOperationRunner(): OperationRunner {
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

/** An OperationRunner that ignores the second tap of a double tap, for buttons that replace each other under the finger. */
export function useGuardedOperationRunner(): OperationRunner {
  const runOperation = useOperationRunner();
  const runGuardedAction = useDoubleTapGuard();
  return (operation) => runGuardedAction(() => runOperation(operation));
}
