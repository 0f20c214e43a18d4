import { t } from "i18next";
import { z } from "zod";

import { getErrorCodeMessage } from "@/lib/api";
import { formatPhoneNumber, parsePhoneNumber } from "@/lib/format/phone-number";

import type { ContactInput } from "./mutations";

export const MAX_TEXT_LENGTH = 200;
export const MAX_NUMBER_COUNT = 50;

export interface ContactFormValues {
  name: string;
  company: string;
  numbers: { text: string }[];
}

/** Blank number fields are ignored, provided that one number remains. */
export function buildContactSchema(country: string): z.ZodType<ContactInput, ContactFormValues> {
  const numberSchema = z.object({
    text: z
      .string()
      .trim()
      .refine(
        (text) => text === "" || parsePhoneNumber(text, country) !== null,
        getErrorCodeMessage("invalid_phone_number"),
      ),
  });
  return z
    .object({
      name: z.string().trim().min(1, t("contacts:form.nameRequired")),
      company: z.string().trim(),
      numbers: z.array(numberSchema).refine((numbers) => numbers.some(({ text }) => text !== ""), {
        message: t("contacts:form.numberRequired"),
        path: [0, "text"],
      }),
    })
    .transform(({ name, company, numbers }) => ({
      name,
      company: company || null,
      e164s: numbers.flatMap(({ text }) => parsePhoneNumber(text, country) ?? []),
    }));
}

export function buildFormValues(
  contact: Partial<ContactInput>,
  country: string,
): ContactFormValues {
  return {
    name: contact.name ?? "",
    company: contact.company ?? "",
    numbers: (contact.e164s ?? [""]).map((e164) => ({ text: formatPhoneNumber(e164, country) })),
  };
}
