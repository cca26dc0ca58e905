import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme";

import { AppText } from "./AppText";

interface Props {
  label?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({ label, errorMessage, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {errorMessage !== undefined && (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <WarningCircleIcon size={18} weight="bold" color={colors.danger} />
          <AppText variant="label" color="danger" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  error: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 4,
  },
  errorText: { flex: 1 },
});
