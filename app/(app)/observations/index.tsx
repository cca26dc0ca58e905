import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { OwnObservationCard } from "@/components/observations/OwnObservationCard";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { usePull } from "@/hooks/usePull";
import { getObservations } from "@/services/database/queries/observations";
import { observationsPull } from "@/services/sync/features/observations";
import { spacing } from "@/theme";

export default function ObservationsScreen(): ReactNode {
  const { t } = useTranslation();
  const observations = useDatabaseQuery(getObservations);
  const loadState = usePull(observationsPull);

  return (
    <Screen>
      <ScreenHeader title={t("observations.title")} />
      {observations.length > 0 ? (
        <FlashList
          data={observations}
          keyExtractor={(observation) => observation.id}
          renderItem={({ item }) => <OwnObservationCard observation={item} />}
          refreshControl={renderRefreshControl(loadState)}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.recipients}
            >
              {t("observations.recipients")}
            </AppText>
          }
        />
      ) : (
        <CardStack loadState={loadState}>
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("observations.empty.title")}
              message={t("observations.empty.message")}
            />
          </LoadFallback>
        </CardStack>
      )}
      <PinnedFooter>
        <Button
          label={t("observations.form.title")}
          icon={PlusIcon}
          onPress={() => router.push("/observations/new")}
        />
      </PinnedFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipients: { marginHorizontal: spacing.textMargin, marginBottom: 12 },
});
