import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { EmptyState } from "@/components/common/EmptyState";
import { NumeralRow } from "@/components/common/NumeralRow";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { PersonSearchField } from "@/components/rosters/PersonSearchField";
import type { RosterScreenProps } from "@/components/rosters/RosterGate";
import { RosterList } from "@/components/rosters/RosterList";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { matchesSearch } from "@/lib/text";
import {
  getRollCall,
  isOnRoster,
  type RollCallFields,
  type RosterPerson,
} from "@/services/database/queries/rosters";
import { updateRosterEntries } from "@/services/operations/rosters";
import { spacing } from "@/theme";

import { GuestSheet } from "./GuestSheet";
import { PersonSheet } from "./PersonSheet";
import { RollCallRow } from "./RollCallRow";

const FIGURE_ATTENDANCES = ["present", "unknown", "absent"] as const;

export function RollCallScreen({
  huntDay,
  isEditable,
  loadState,
}: RosterScreenProps): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const people = useDatabaseQuery(getRollCall, huntDay.id).filter(
    (person) => isEditable || isOnRoster(person),
  );
  const [query, setQuery] = useState("");
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [visibleModal, setVisibleModal] = useState<
    "guest" | "person" | "absences" | null
  >(null);

  const isSearching = query.trim() !== "";
  const listedPeople = isSearching
    ? people.filter(({ displayName }) => matchesSearch(displayName, query))
    : people;
  const selectedPerson = people.find(({ id }) => id === selectedId);
  const uncheckedPeople = people.filter(
    ({ attendance }) => attendance === "unknown",
  );
  const canMarkOthersAbsent =
    isEditable &&
    !isSearching &&
    uncheckedPeople.length > 0 &&
    people.some(({ attendance }) => attendance === "present");
  const figures = FIGURE_ATTENDANCES.map((attendance) => {
    const count = people.filter(
      (person) => person.attendance === attendance,
    ).length;
    return {
      value: count,
      label: t(`rosters.rollCall.figures.${attendance}`, { count }),
    };
  });

  function closeModal(): void {
    setVisibleModal(null);
  }

  function openPerson({ id }: RosterPerson): void {
    setSelectedId(id);
    setVisibleModal("person");
  }

  function updatePeople(
    changedPeople: RosterPerson[],
    changes: Partial<RollCallFields>,
  ): void {
    runOperation((session) =>
      updateRosterEntries(session, huntDay.id, changedPeople, changes),
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("rosters.rollCall.title")} />
      <PersonSearchField
        personCount={people.length}
        query={query}
        onChange={setQuery}
        style={styles.search}
      />
      <RosterList
        // The key scrolls back to the first match.
        key={String(isSearching)}
        items={listedPeople}
        getKey={({ id }) => id}
        loadState={loadState}
        renderRow={(person) => (
          <RollCallRow
            huntDayId={huntDay.id}
            person={person}
            isEditable={isEditable}
            onPress={() => openPerson(person)}
            onChange={(changes) => updatePeople([person], changes)}
          />
        )}
        footer={
          canMarkOthersAbsent && (
            <Button
              label={t("rosters.absences.action")}
              variant="text"
              onPress={() => setVisibleModal("absences")}
            />
          )
        }
      >
        {!isSearching && (
          <Card>
            <NumeralRow figures={figures} />
            {isEditable && (
              <AppText variant="secondary" color="textSecondary">
                {t("rosters.rollCall.instructions")}
              </AppText>
            )}
          </Card>
        )}
        {isSearching && listedPeople.length === 0 && (
          <EmptyState
            isCompact
            title={t("rosters.rollCall.noMatch.title")}
            message={t("rosters.rollCall.noMatch.message")}
          />
        )}
      </RosterList>
      {isEditable && (
        <PinnedFooter>
          <Button
            label={t("rosters.guest.add")}
            icon={UserPlusIcon}
            onPress={() => setVisibleModal("guest")}
          />
        </PinnedFooter>
      )}
      <GuestSheet
        huntDayId={huntDay.id}
        isVisible={visibleModal === "guest"}
        onClose={closeModal}
      />
      {selectedPerson && (
        <PersonSheet
          huntDayId={huntDay.id}
          person={selectedPerson}
          isVisible={visibleModal === "person"}
          onClose={closeModal}
          onChange={(changes) => updatePeople([selectedPerson], changes)}
        />
      )}
      <ConfirmDialog
        isVisible={visibleModal === "absences"}
        onClose={closeModal}
        onConfirm={() =>
          updatePeople(uncheckedPeople, { attendance: "absent" })
        }
        icon={UserMinusIcon}
        title={t("rosters.absences.title", { count: uncheckedPeople.length })}
        message={t("rosters.absences.message")}
        confirmLabel={t("rosters.absences.confirm")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.cardMargin, paddingBottom: spacing.gap },
});
