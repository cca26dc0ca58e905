import { router } from "expo-router";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { MegaphoneSimpleIcon } from "phosphor-react-native/src/icons/MegaphoneSimple";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Badge } from "@/components/common/Badge";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SectionTitle } from "@/components/common/SectionTitle";
import {
  describeReaders,
  getBriefingReaders,
} from "@/components/rosters/descriptions";
import type { RosterScreenProps } from "@/components/rosters/RosterGate";
import { RosterList } from "@/components/rosters/RosterList";
import { RosterSyncNotice } from "@/components/rosters/RosterSyncNotice";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { BRIEFING_FIELD_NAMES } from "@/lib/validation/rosters";
import {
  findBriefing,
  getReadStatus,
  type ReadStatus,
} from "@/services/database/queries/briefings";
import {
  getRoster,
  type RosterPerson,
} from "@/services/database/queries/rosters";
import { rosterTables } from "@/services/database/queries/rosterTables";

import { AcknowledgementFooter } from "./AcknowledgementFooter";

const FIELD_ICONS = {
  meetingPoint: MapPinIcon,
  instructions: ClipboardTextIcon,
  hornCode: MegaphoneSimpleIcon,
};
const READ_STATUS_TONES = {
  read: "primary",
  outdated: "accent",
  unread: "neutral",
} as const;

function ReaderRow({
  person,
  readStatus,
}: {
  person: RosterPerson;
  readStatus: ReadStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={person.displayName}
      leading={<Avatar user={person} size={36} />}
      trailing={
        <Badge
          label={t(`rosters.briefing.statuses.${readStatus}`)}
          tone={READ_STATUS_TONES[readStatus]}
        />
      }
    />
  );
}

export function BriefingScreen({
  huntDay,
  isEditable,
  loadState,
}: RosterScreenProps): ReactNode {
  const { t } = useTranslation();
  const briefing = useDatabaseQuery(findBriefing, huntDay.id);
  const roster = useDatabaseQuery(getRoster, huntDay.id);
  const readersTitle =
    briefing && describeReaders(briefing, roster, huntDay.organiserId);

  function openForm(): void {
    router.push(`/hunt-days/${huntDay.id}/briefing/edit`);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("rosters.briefing.title")}
        action={
          isEditable && (
            <RoundButton
              icon={PencilSimpleIcon}
              label={t("common.actions.edit")}
              onPress={openForm}
            />
          )
        }
      />
      {briefing ? (
        <RosterList
          items={getBriefingReaders(roster, huntDay.organiserId)}
          getKey={({ id }) => id}
          renderRow={(person) => (
            <ReaderRow
              person={person}
              readStatus={getReadStatus(briefing, person.id)}
            />
          )}
          loadState={loadState}
        >
          <RosterSyncNotice
            entityKey={rosterTables.briefings.getEntityKey(briefing)}
            pendingMessage={t("rosters.briefing.pending")}
          />
          {BRIEFING_FIELD_NAMES.filter((name) => briefing[name]).map((name) => (
            <Card key={name}>
              <View style={styles.heading}>
                <IconTile icon={FIELD_ICONS[name]} />
                <AppText role="heading" variant="header" style={styles.title}>
                  {t(`rosters.briefing.fields.${name}`)}
                </AppText>
              </View>
              <AppText selectable>{briefing[name]}</AppText>
            </Card>
          ))}
          {readersTitle !== undefined && <SectionTitle title={readersTitle} />}
        </RosterList>
      ) : (
        <CardStack loadState={loadState}>
          <EmptyState
            title={t("rosters.briefing.emptyTitle")}
            message={t("rosters.briefing.emptyMessage")}
          >
            {isEditable && (
              <Button label={t("rosters.briefing.write")} onPress={openForm} />
            )}
          </EmptyState>
        </CardStack>
      )}
      {briefing && huntDay.ownStatus === "accepted" && (
        <AcknowledgementFooter briefing={briefing} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
