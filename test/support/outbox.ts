import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { updateProfile } from "@/services/operations/profile";
import type { Session } from "@/services/session";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";

import { createSignedInPhone } from "./phone";

export function discardFirstItem(session: Session) {
  discardOutboxItem(session, getUnsentItems(session.database)[0].id);
}

/** Returns an offline phone whose outbox holds a change of its user's name to `displayName`. */
export async function createPhoneWithUnsentEdit(displayName: string) {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  updateProfile(phone.session, { displayName });
  return phone;
}
