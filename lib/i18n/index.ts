import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import * as englishResources from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { ...englishResources } },
  defaultNS: "common",
  initAsync: false,
  // React renders the result as text, and users' text must not be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export { i18next as i18n };
