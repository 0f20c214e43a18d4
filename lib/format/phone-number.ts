import {
  AsYouType,
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from "libphonenumber-js/max";

const NO_BREAK_SPACE = "\u00A0";

/** Mobile networks route these to emergency services in every country. */
const UNIVERSAL_EMERGENCY_NUMBERS = ["112", "911"];

const EMERGENCY_NUMBERS_BY_COUNTRY: Partial<Record<CountryCode, string[]>> = {
  AE: ["997", "998", "999"],
  AT: ["122", "133", "144"],
  AU: ["000", "106"],
  BE: ["100", "101"],
  BR: ["190", "192", "193"],
  CA: ["988"],
  CH: ["117", "118", "144"],
  DE: ["110"],
  ES: ["061", "080", "091"],
  FR: ["15", "17", "18"],
  GB: ["999"],
  HK: ["999"],
  IE: ["999"],
  IL: ["100", "101", "102"],
  IN: ["100", "101", "102", "108"],
  IT: ["113", "115", "118"],
  JP: ["110", "118", "119"],
  NO: ["110", "113"],
  NZ: ["111"],
  PL: ["997", "998", "999"],
  SG: ["995", "999"],
  US: ["988"],
  ZA: ["10111", "10177"],
};

export type DialInput =
  | { kind: "empty" }
  | { kind: "invalid" }
  | { kind: "premiumRate" }
  | { kind: "emergency"; digits: string }
  | { kind: "valid"; e164: string };

function toCountryCode(country: string): CountryCode | undefined {
  return isSupportedCountry(country) ? country : undefined;
}

/** Removes format characters, such as the bidirectional marks that address books add on copy. */
function removeFormatCharacters(text: string): string {
  return text.replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, "");
}

function parseValidNumber(text: string, country: string): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(removeFormatCharacters(text).trim(), {
    defaultCountry: toCountryCode(country),
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber : null;
}

/** Reduces typed or pasted text to keypad characters: ASCII digits, `*`, `#` and a leading `+`. */
export function sanitizeDialInput(text: string): string {
  return [...text]
    .map((character) => ("+*#".includes(character) ? character : parseDigits(character)))
    .join("")
    .replace(/(?!^)\+/g, "");
}

/** Returns the E.164 form of `text`, or null unless it is a valid number. `country` is the default region. */
export function parsePhoneNumber(text: string, country: string): string | null {
  return parseValidNumber(text, country)?.number ?? null;
}

/** Emergency numbers are recognized first, because they are not valid E.164 numbers. */
export function classifyDialInput(text: string, country: string): DialInput {
  if (removeFormatCharacters(text).trim() === "") return { kind: "empty" };

  const digits = sanitizeDialInput(text);
  const countryCode = toCountryCode(country);
  const nationalEmergencyNumbers = (countryCode && EMERGENCY_NUMBERS_BY_COUNTRY[countryCode]) ?? [];
  if ([...UNIVERSAL_EMERGENCY_NUMBERS, ...nationalEmergencyNumbers].includes(digits)) {
    return { kind: "emergency", digits };
  }

  const phoneNumber = parseValidNumber(text, country);
  if (!phoneNumber) return { kind: "invalid" };
  if (phoneNumber.getType() === "PREMIUM_RATE") return { kind: "premiumRate" };
  return { kind: "valid", e164: phoneNumber.number };
}

/**
 * Formats a number nationally when it shares the calling code of `country`, else internationally.
 * Short codes and alphanumeric senders are returned unchanged.
 */
export function formatPhoneNumber(e164: string, country: string): string {
  const phoneNumber = e164.startsWith("+") ? parsePhoneNumberFromString(e164) : undefined;
  if (!phoneNumber) return e164;

  const countryCode = toCountryCode(country);
  const isNational =
    countryCode && getCountryCallingCode(countryCode) === phoneNumber.countryCallingCode;
  const formattedNumber = isNational
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
  return formattedNumber.replaceAll(" ", NO_BREAK_SPACE);
}

/** Formats an incomplete number as it is typed. Input with `*` or `#` stays unformatted. */
export function formatPartialPhoneNumber(text: string, country: string): string {
  const dialInput = sanitizeDialInput(text);
  if (/[*#]/.test(dialInput)) return dialInput;
  return new AsYouType(toCountryCode(country)).input(dialInput);
}
