import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { ListFootnote } from "@/components/common/ListFootnote";
import { LoadFallback } from "@/components/common/LoadFallback";
import { RoundButton } from "@/components/common/RoundButton";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { SectionTitle } from "@/components/common/SectionTitle";
import { TabHeader } from "@/components/common/TabHeader";
import { JoinableGroupCard } from "@/components/groups/JoinableGroupCard";
import { OwnGroupRow } from "@/components/groups/OwnGroupRow";
import { useGroupSearch } from "@/hooks/groups/useGroupSearch";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";

function openGroupForm(): void {
  router.push("/groups/new");
}

export default function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const runOperation = useGuardedOperationRunner();
  const [query, setQuery] = useState("");
  const { ownGroups, ownLoadState, otherGroups, otherLoadState, isTruncated } =
    useGroupSearch(query.trim());
  const isSearching = query.trim() !== "";
  const emptyReason =
    isSearching && ownGroups.length === 0 ? "search" : "discovery";

  return (
    <Screen>
      <TabHeader title={t("common.tabs.groups")}>
        <RoundButton
          icon={PlusIcon}
          label={t("groups.form.createTitle")}
          isPrimary
          onPress={openGroupForm}
        />
      </TabHeader>
      <CardStack loadState={ownLoadState}>
        <SearchField
          label={t("groups.search")}
          value={query}
          onChangeText={setQuery}
        />
        {(ownGroups.length > 0 || !isSearching) && (
          <>
            <SectionTitle title={t("groups.ownGroups")} />
            {ownGroups.length > 0 ? (
              <RowGroup>
                {ownGroups.map((group) => (
                  <OwnGroupRow key={group.id} group={group} />
                ))}
              </RowGroup>
            ) : (
              <LoadFallback loadState={ownLoadState} isCompact>
                <Card>
                  <EmptyState
                    isCompact
                    title={t("groups.empty.ownGroups.title")}
                    message={t("groups.empty.ownGroups.message")}
                  >
                    <Button
                      size="small"
                      variant="secondary"
                      label={t("groups.create")}
                      onPress={openGroupForm}
                    />
                  </EmptyState>
                </Card>
              </LoadFallback>
            )}
          </>
        )}
        <SectionTitle
          title={t(isSearching ? "groups.results" : "groups.discover")}
        />
        {otherGroups.map((group) => (
          <JoinableGroupCard
            key={group.id}
            group={group}
            runOperation={runOperation}
          />
        ))}
        {isTruncated && <ListFootnote message={t("groups.truncated")} />}
        {otherGroups.length === 0 && (
          <LoadFallback loadState={otherLoadState} isCompact>
            <EmptyState
              isCompact
              title={t(`groups.empty.${emptyReason}.title`)}
              message={t(`groups.empty.${emptyReason}.message`)}
            />
          </LoadFallback>
        )}
      </CardStack>
    </Screen>
  );
}
