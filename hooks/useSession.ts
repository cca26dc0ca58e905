import { createContext, useContext } from "react";

import type { Session } from "@/services/session";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error("useSession requires SessionGate");
  }
  return session;
}
