import { getAllTimezones, getCountry } from "countries-and-timezones";

const MAX_RESULT_COUNT = 40;

/** Listed first, because their countries have dozens of zones and most cover a few towns. */
const MAJOR_CITIES = [
  "New York",
  "Chicago",
  "Denver",
  "Phoenix",
  "Los Angeles",
  "Anchorage",
  "Honolulu",
  "Toronto",
  "Vancouver",
  "Edmonton",
  "Winnipeg",
  "Halifax",
  "Mexico City",
  "Sao Paulo",
  "Sydney",
  "Melbourne",
  "Brisbane",
  "Adelaide",
  "Perth",
];

export function getTimeZoneCity(timeZone: string): string {
  return (timeZone.split("/").at(-1) ?? timeZone).replaceAll("_", " ");
}

/** "Eastern Time". Hermes lacks the `longGeneric` style, so the seasonal word is removed instead. */
export function getTimeZoneName(timeZone: string): string {
  try {
    const parts = new Intl.DateTimeFormat("en-US", {
      timeZone,
      timeZoneName: "long",
    }).formatToParts(new Date());
    const name = parts.find((part) => part.type === "timeZoneName")?.value ?? timeZone;
    return name.replace(/ (Standard|Daylight|Summer)/, "");
  } catch {
    // The device's time zone database is older than the list.
    return getTimeZoneCity(timeZone);
  }
}

/** The zones of `country` for empty `text`; else zones whose city, country or local name contains it. */
export function searchTimeZones(text: string, country: string): string[] {
  const localZones: string[] = getCountry(country)?.timezones ?? [];
  const searchText = text.trim().toLowerCase();
  const majorZones = MAJOR_CITIES.flatMap((city) =>
    localZones.filter((zone) => getTimeZoneCity(zone) === city),
  );
  const sortedLocalZones = [...new Set([...majorZones, ...localZones])];
  if (searchText === "") return sortedLocalZones;

  const isMatch = (name: string): boolean => name.toLowerCase().includes(searchText);
  const matchingZones = Object.values(getAllTimezones())
    .filter(
      (zone) =>
        isMatch(getTimeZoneCity(zone.name)) ||
        zone.countries.some((code) => isMatch(getCountry(code).name)),
    )
    .map((zone) => zone.name);
  const matchingLocalZones = sortedLocalZones.filter((zone) => isMatch(getTimeZoneName(zone)));
  return [...new Set([...matchingLocalZones, ...matchingZones])].slice(0, MAX_RESULT_COUNT);
}
