import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { useLocale } from "@/hooks/useLocale";
import { formatMegabytes } from "@/lib/formatting";
import type { BaseLayer } from "@/lib/maps/baseLayers";

interface Props {
  layer: BaseLayer;
  /** 0 if the layer cannot be downloaded. */
  estimatedByteCount: number;
  onDownload: () => void;
}

/** A layer that is not on the phone. */
export function DownloadOfferRow({
  layer,
  estimatedByteCount,
  onDownload,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const layerName = t(`maps.layers.${layer}`);

  if (estimatedByteCount === 0) {
    return (
      <ListRow
        title={layerName}
        subtitle={t("maps.offline.notDownloadable")}
        leading={
          <IconTile icon={CloudSlashIcon} tone="neutral" weight="bold" />
        }
      />
    );
  }
  return (
    <ListRow
      title={t("maps.offline.download")}
      titleColor="primary"
      subtitle={t("maps.offline.estimate", {
        layerName,
        size: formatMegabytes(estimatedByteCount, locale),
      })}
      leading={<IconTile icon={DownloadSimpleIcon} weight="bold" />}
      trailing={null}
      onPress={onDownload}
    />
  );
}
