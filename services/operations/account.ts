import { moment } from "@/lib/time";
import { deleteProfile, fetchDataExport } from "@/services/api/personalData";
import type { Session } from "@/services/session";

export async function exportAccountData({
  adapters,
  api,
  clock,
}: Session): Promise<void> {
  await adapters.shareSheet.shareFile({
    fileName: `layon-${moment(clock.getTimeMs()).format("YYYY-MM-DD")}.zip`,
    mimeType: "application/zip",
    content: await fetchDataExport(api),
  });
}

/** Deletes the account on the server, then ends the sign-in, which deletes the user's data from this phone. */
export async function deleteAccount({ api, tokens }: Session): Promise<void> {
  await tokens.recordDeletionRequest();
  await deleteProfile(api);
  tokens.confirmDeletion();
}
