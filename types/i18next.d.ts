import "i18next";

import type * as french from "@/locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof french };
  }
}
