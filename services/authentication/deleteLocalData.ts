import { deleteAllOfflineMaps } from "@/services/operations/offlineMaps";
import type { Session } from "@/services/session";
import { deleteUserDrafts } from "@/stores/draftStore";

import { deleteUserStorage } from "./userStorage";

/** Deletes everything that this phone stores for the user of a closed `session`. A failed step is reported, and the others still run. */
export async function deleteLocalData(session: Session): Promise<void> {
  const { adapters, userId } = session;
  const { reportError } = adapters.crashReporter;

  deleteUserDrafts(userId);
  await adapters.shareSheet.deleteSharedFiles().catch(reportError);
  await deleteAllOfflineMaps(session).catch(reportError);
  await deleteUserStorage(adapters, userId).catch(reportError);
}
