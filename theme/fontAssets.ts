import display from "@/assets/fonts/BricolageGrotesque-SemiBold.ttf";
import medium from "@/assets/fonts/PretendardStd-Medium.otf";
import regular from "@/assets/fonts/PretendardStd-Regular.otf";
import semiBold from "@/assets/fonts/PretendardStd-SemiBold.otf";

import { fonts } from "./typography";

export const fontAssets = {
  [fonts.display]: display,
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.semiBold]: semiBold,
};
