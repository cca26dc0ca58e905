import {
  deleteOutboxItem,
  findOutboxItem,
  getDependentItems,
} from "@/services/database/queries/outboxItems";
import { releasePhotos } from "@/services/photos/photoFiles";
import type { Session } from "@/services/session";

/** Deletes `itemId` and, if it is a creation, every item that needs it. Returns their media keys. */
function deleteWithDependants(session: Session, itemId: number): string[] {
  const item = findOutboxItem(session.database, itemId);
  if (!item) {
    return [];
  }
  const dependants = item.isCreation
    ? getDependentItems(session.database, item)
    : [];
  const mediaKeys = dependants
    .reverse()
    .flatMap((dependant) => deleteWithDependants(session, dependant.id));

  deleteOutboxItem(session.database, item.id);
  session.sender.getHandler(item.kind).revertWrite?.(session, item.payload);
  return [...mediaKeys, ...item.mediaKeys];
}

/** Drops an unsent write and restores the server's version. `shouldKeepPhotos` is for returning it to its form. */
export function discardOutboxItem(
  session: Session,
  itemId: number,
  { shouldKeepPhotos = false } = {},
): void {
  const mediaKeys = session.database.runTransaction(() =>
    deleteWithDependants(session, itemId),
  );
  if (!shouldKeepPhotos) {
    releasePhotos(session, mediaKeys);
  }
  session.sender.scheduleSend();
  session.pulls.runIncompletePulls();
  void session.pulls.runWatchedPulls();
}
