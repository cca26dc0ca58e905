import { router } from "expo-router";
import { FileArrowUpIcon } from "phosphor-react-native/src/icons/FileArrowUp";
import { LinkSimpleIcon } from "phosphor-react-native/src/icons/LinkSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { LinkEntrySheet } from "@/components/territories/sharing/LinkEntrySheet";
import { TerritoryList } from "@/components/territories/TerritoryList";
import { TerritoryNameSheet } from "@/components/territories/TerritoryNameSheet";
import { openTerritoryMap } from "@/lib/territoryNavigation";

export default function TerritoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [isEnteringLink, setIsEnteringLink] = useState(false);

  function finishCreation(territoryId: string | null): void {
    setIsCreating(false);
    if (territoryId) {
      openTerritoryMap(territoryId);
    }
  }

  function finishLinkEntry(linkId: string | null): void {
    setIsEnteringLink(false);
    if (linkId) {
      router.push({ pathname: "/territories/join", params: { linkId } });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("territories.list.title")}
        action={
          <RoundButton
            icon={FileArrowUpIcon}
            label={t("territories.actions.import")}
            onPress={() => router.push("/territories/import")}
          />
        }
      />
      <TerritoryList />
      <PinnedFooter>
        <Button
          variant="text"
          size="small"
          icon={LinkSimpleIcon}
          label={t("territories.linkEntry.title")}
          onPress={() => setIsEnteringLink(true)}
        />
        <Button
          icon={PlusIcon}
          label={t("territories.actions.create")}
          onPress={() => setIsCreating(true)}
        />
      </PinnedFooter>
      {isCreating && <TerritoryNameSheet onDismissed={finishCreation} />}
      {isEnteringLink && <LinkEntrySheet onDismissed={finishLinkEntry} />}
    </Screen>
  );
}
