import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { SwitchRow } from "@/components/common/SwitchRow";
import { PersonSearchField } from "@/components/rosters/PersonSearchField";
import type { PlanStand, StandPlanState } from "@/hooks/rosters/useStandPlan";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { joinDetails } from "@/lib/formatting";
import { matchesSearch } from "@/lib/text";
import type { RosterPerson } from "@/services/database/queries/rosters";
import { saveCheckIn } from "@/services/operations/drives";

interface Props {
  stand: PlanStand;
  plan: StandPlanState;
  isVisible: boolean;
  onClose: () => void;
}

/** The organiser assigns, swaps or releases one stand, or records its holder's check-in. */
export function StandSheet({
  stand,
  plan,
  isVisible,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const [query, setQuery] = useState("");
  const { sentAssignment } = stand;
  const otherStandsByPersonId = new Map(
    plan.stands
      .filter(({ standId }) => standId !== stand.standId)
      .map((other) => [other.person?.id, other]),
  );
  const candidates = plan.availablePeople
    .filter(({ displayName }) => matchesSearch(displayName, query))
    .sort((first, second) => getSortRank(first) - getSortRank(second));

  /** Shooters who have no other stand come first, and people of other roles last. */
  function getSortRank({ id, role }: RosterPerson): number {
    return role === "shooter" ? Number(otherStandsByPersonId.has(id)) : 2;
  }

  function describeCandidate({ id, role }: RosterPerson): string {
    const otherStand = otherStandsByPersonId.get(id);
    if (otherStand) {
      return t(stand.person ? "rosters.plan.swap" : "rosters.plan.move", {
        number: otherStand.standNumber,
      });
    }
    return t(`rosters.roles.${role}`);
  }

  function assignPerson({ id }: RosterPerson): void {
    plan.assignPerson(stand, id);
    onClose();
  }

  function releaseStand(): void {
    plan.releaseStand(stand);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => setQuery("")}
      title={joinDetails(
        t("territories.numberedStand", { number: stand.standNumber }),
        stand.standName,
      )}
      footer={
        stand.person && (
          <>
            {sentAssignment && (
              <SwitchRow
                title={t("rosters.checkIn.forPerson", {
                  name: stand.person.displayName,
                })}
                value={sentAssignment.checkedInAt !== null}
                onChange={(isCheckedIn) =>
                  runOperation((session) =>
                    saveCheckIn(session, sentAssignment, isCheckedIn),
                  )
                }
              />
            )}
            <Button
              label={t("rosters.plan.release")}
              variant="secondary"
              onPress={releaseStand}
            />
          </>
        )
      }
    >
      <PersonSearchField
        personCount={plan.availablePeople.length}
        query={query}
        onChange={setQuery}
      />
      <View role="radiogroup">
        {candidates.map((person) => (
          <SelectableRow
            key={person.id}
            role="radio"
            title={person.displayName}
            subtitle={describeCandidate(person)}
            leading={<Avatar user={person} size={36} />}
            isSelected={person.id === stand.person?.id}
            onPress={() => assignPerson(person)}
          />
        ))}
      </View>
      {candidates.length > 0 ? (
        <AppText variant="secondary" color="textSecondary">
          {t("rosters.plan.manualHint")}
        </AppText>
      ) : (
        <EmptyState
          isCompact
          title={t("rosters.plan.noCandidate.title")}
          message={t("rosters.plan.noCandidate.message")}
        />
      )}
    </Sheet>
  );
}
