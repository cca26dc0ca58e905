import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";
import { SessionContext } from "@/hooks/useSession";

/** Provides the session to `children`, and unmounts them at sign-out, before the navigator removes their route. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const session = useStore(
    useServices().authentication.store,
    (state) => state.session,
  );
  return session && <SessionContext value={session}>{children}</SessionContext>;
}
