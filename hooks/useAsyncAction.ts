import { useState } from "react";

import { translateErrorCode } from "@/locales";
import { reportFailure } from "@/services/api/errors";

import { useServices } from "./useServices";

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. */
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** The translated reason of the last run's failure. */
  errorMessage: string | null;
}

/** Tracks an action that the user waits for, such as sign-in or an export. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const { crashReporter } = useServices().adapters;
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    setIsRunning(true);
    setErrorCode(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      const failure = reportFailure(crashReporter, error);
      setErrorCode(failure.code);
    }
    setIsRunning(false);
  }

  return {
    runAction,
    isRunning,
    errorMessage: errorCode && translateErrorCode(errorCode),
  };
}
