import { useLocalSearchParams } from "expo-router";
import { FileXIcon } from "phosphor-react-native/src/icons/FileX";
import { FolderOpenIcon } from "phosphor-react-native/src/icons/FolderOpen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { FormatGuide } from "@/components/mapFiles/FormatGuide";
import { ImportPreview } from "@/components/mapFiles/ImportPreview";
import { useMapFilePicker } from "@/hooks/mapFiles/useMapFilePicker";

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { territoryId } = useLocalSearchParams<{ territoryId?: string }>();
  const { state, pickFile } = useMapFilePicker();

  return (
    <Screen>
      <ScreenHeader
        title={t(
          state.status === "reading" ? "mapFiles.reading" : "mapFiles.title",
        )}
        action={
          state.status === "parsed" && (
            <RoundButton
              icon={FolderOpenIcon}
              label={t("mapFiles.pickAnotherFile")}
              onPress={pickFile}
            />
          )
        }
      />
      {state.status === "idle" && (
        <>
          <FormatGuide />
          <PinnedFooter>
            <Button
              label={t("mapFiles.pickFile")}
              icon={FolderOpenIcon}
              onPress={pickFile}
            />
          </PinnedFooter>
        </>
      )}
      {state.status === "reading" && (
        <CardStack>
          <SkeletonCard rowCount={1} />
          <SkeletonCard rowCount={5} />
        </CardStack>
      )}
      {state.status === "failed" && (
        <CardStack>
          <EmptyState
            icon={FileXIcon}
            title={t("mapFiles.failureTitle")}
            message={state.errorMessage}
          >
            <Button label={t("mapFiles.pickAnotherFile")} onPress={pickFile} />
          </EmptyState>
        </CardStack>
      )}
      {state.status === "parsed" && (
        <ImportPreview
          fileName={state.fileName}
          mapFile={state.mapFile}
          initialTerritoryId={territoryId}
          onPickFile={pickFile}
        />
      )}
    </Screen>
  );
}
