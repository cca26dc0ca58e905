// Hermes has no Intl.PluralRules, without which French zero takes the plural.
import "intl-pluralrules";

import i18next, { type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

import { formatNumber } from "@/lib/formatting";

import * as english from "./en";
import * as french from "./fr";

export type TranslationKey = ParseKeys;

/** Replaces the spaces around French double punctuation with no-break spaces. Interpolated text is unaffected. */
function applyFrenchSpacing(translations: typeof french): typeof french {
  return JSON.parse(
    JSON.stringify(translations)
      .replace(/ ([?!:;»%])/g, "\u00a0$1")
      .replaceAll("« ", "«\u00a0"),
  );
}

void i18next.use(initReactI18next).init({
  lng: "fr",
  fallbackLng: "fr",
  initAsync: false,
  resources: {
    fr: { translation: applyFrenchSpacing(french) },
    en: { translation: english },
  },
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

// i18next's own format groups French digits with a space that the bundled fonts lack.
i18next.services.formatter?.add("number", (value: number, language) =>
  formatNumber(value, language === "en" ? "en" : "fr"),
);

/** Returns the message of an API error code from whichever feature lists it under `errors`. */
export function translateErrorCode(errorCode: string): string {
  const keys = Object.keys(french).map(
    (feature) => `${feature}.errors.${errorCode}`,
  );
  return i18next.t(keys, { defaultValue: i18next.t("common.errors.unknown") });
}

export { i18next };
