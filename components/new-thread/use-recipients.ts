import { useState } from "react";

import { parsePhoneNumber } from "@/lib/format/phone-number";
import {
  type RecipientProblem,
  type RecipientRules,
  resolveRecipients,
} from "@/lib/threads/recipients";

export interface Recipients {
  e164s: string[];
  /** What is typed in the field and is not a recipient yet. */
  text: string;
  problem: RecipientProblem | null;
  changeText: (text: string) => void;
  /** Adds a written number, by default the typed one. Returns all recipients, or null if invalid. */
  addRecipient: (writtenNumber?: string) => string[] | null;
  removeRecipient: (e164: string) => void;
}

export function useRecipients(initialAddresses: string[], rules: RecipientRules): Recipients {
  const [e164s, setE164s] = useState(() => [
    ...new Set(
      initialAddresses.flatMap((address) => parsePhoneNumber(address, rules.country) ?? []),
    ),
  ]);
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<RecipientProblem | null>(null);

  return {
    e164s,
    text,
    problem,
    changeText: (newText) => {
      setText(newText);
      setProblem(null);
    },
    addRecipient: (writtenNumber = text) => {
      const result = resolveRecipients(e164s, writtenNumber, rules);
      setProblem(result.problem);
      if (result.e164s) {
        setE164s(result.e164s);
        setText("");
      }
      return result.e164s;
    },
    removeRecipient: (e164) => {
      setE164s(e164s.filter((other) => other !== e164));
      setProblem(null);
    },
  };
}
