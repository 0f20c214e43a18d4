import { getCountry } from "countries-and-timezones";
import { getCalendars, getLocales } from "expo-localization";
import { getCountries, isSupportedCountry } from "libphonenumber-js/max";
import { create } from "zustand";

export type OnboardingIntent = "create" | "join";

/** The choice that a new user made on the sign-in screen, if any. */
export const useOnboardingStore = create<{ intent: OnboardingIntent | null }>(() => ({
  intent: null,
}));

export function setOnboardingIntent(intent: OnboardingIntent | null): void {
  useOnboardingStore.setState({ intent });
}

export function getCountryName(country: string): string {
  return getCountry(country)?.name ?? country;
}

/** The countries with a telephone numbering plan, sorted by name. */
export function listCountryOptions(): { value: string; label: string }[] {
  return getCountries()
    .filter((country) => getCountry(country))
    .map((country) => ({ value: country, label: getCountryName(country) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

export function getDeviceCountry(): string {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : "US";
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}
