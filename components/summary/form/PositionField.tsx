import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/common/Field";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { PinPicker } from "@/components/map/PinPicker";
import { formatCoordinate } from "@/lib/formatting";
import type { DetailedReportFormValues } from "@/lib/validation/reports";

interface Props {
  control: Control<DetailedReportFormValues>;
  territoryId: string | null;
}

export function PositionField({ control, territoryId }: Props): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: position, onChange },
    fieldState,
  } = useController({ control, name: "position" });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Field errorMessage={fieldState.error?.message}>
      <RowGroup isOutlined>
        <ListRow
          title={
            position
              ? formatCoordinate(position)
              : t("summary.form.selectPosition")
          }
          titleColor={position ? "text" : "primary"}
          subtitle={t("summary.columns.position")}
          leading={<IconTile icon={MapPinIcon} />}
          onPress={() => setIsPickerVisible(true)}
        />
      </RowGroup>
      <PinPicker
        isVisible={isPickerVisible}
        title={t("live.report.pinTitle")}
        territoryId={territoryId}
        initialPosition={position}
        onConfirm={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </Field>
  );
}
