import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/hooks/useSession";
import { MapFileError } from "@/lib/mapFiles/errors";
import type { ParsedMapFile } from "@/lib/mapFiles/types";
import { readMapFile } from "@/services/operations/mapFiles";

type MapFileState =
  | { status: "idle" }
  | { status: "reading" }
  | { status: "failed"; errorMessage: string }
  | { status: "parsed"; fileName: string; mapFile: ParsedMapFile };

interface MapFilePicker {
  state: MapFileState;
  /** Never rejects. Cancelling the system picker keeps the current state. */
  pickFile: () => Promise<void>;
}

function waitForNextFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useMapFilePicker(): MapFilePicker {
  const { t } = useTranslation();
  const { documentPicker, crashReporter } = useSession().adapters;
  const [state, setState] = useState<MapFileState>({ status: "idle" });
  const isPicking = useRef(false);

  function showFailure(error: unknown): void {
    if (error instanceof MapFileError) {
      const errorMessage = t(`mapFiles.fileErrors.${error.code}`, {
        crsName: error.crsName,
      });
      setState({ status: "failed", errorMessage });
    } else {
      crashReporter.reportError(error);
      setState({
        status: "failed",
        errorMessage: t("mapFiles.fileErrors.unreadable"),
      });
    }
  }

  async function pickFile(): Promise<void> {
    // The system picker rejects a second request while it is still copying a file.
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    try {
      const document = await documentPicker.pickDocument();
      if (!document) {
        return;
      }
      setState({ status: "reading" });
      // Parsing blocks the JavaScript thread, so the loading state must render first.
      await waitForNextFrame();
      const mapFile = await readMapFile(document);
      setState({ status: "parsed", fileName: document.fileName, mapFile });
    } catch (error) {
      showFailure(error);
    } finally {
      isPicking.current = false;
    }
  }

  return { state, pickFile };
}
