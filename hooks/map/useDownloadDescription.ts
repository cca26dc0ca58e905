import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useLocale } from "@/hooks/useLocale";
import { useServices } from "@/hooks/useServices";
import { formatMegabytes } from "@/lib/formatting";
import { translateErrorCode } from "@/locales";
import type { LayerDownload } from "@/services/maps/layerDownloads";

/** Returns the translated state of `download`, with its size or progress. */
export function useDownloadDescription({
  state,
  byteCount,
  estimatedByteCount,
  completedFraction,
  errorCode,
}: LayerDownload): string {
  const { t } = useTranslation();
  const locale = useLocale();
  const isConnected = useStore(
    useServices().connectivity,
    (connectivity) => connectivity.isConnected,
  );

  if (state === "failed") {
    return translateErrorCode(errorCode ?? "unknown");
  }
  if (state === "queued" && !isConnected) {
    return t("maps.offline.waitingForNetwork");
  }
  if (state === "queued" && completedFraction === 0) {
    return t("maps.offline.waiting");
  }
  // The total converges on the real size as the download advances.
  const totalByteCount =
    byteCount + (1 - completedFraction) * estimatedByteCount;
  return t(`maps.offline.states.${state}`, {
    size: formatMegabytes(byteCount, locale),
    totalSize: formatMegabytes(totalByteCount, locale),
  });
}
