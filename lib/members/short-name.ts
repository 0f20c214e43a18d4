import { getFirstName } from "@/lib/format/name";

interface NamedMember {
  name: string;
  isRemoved: boolean;
}

/** The first name if it identifies one current member, else the full name. */
export function getShortName({ name, isRemoved }: NamedMember, members: NamedMember[]): string {
  const firstName = getFirstName(name);
  const matchingMembers = members.filter(
    (other) => !other.isRemoved && getFirstName(other.name) === firstName,
  );
  return isRemoved || matchingMembers.length > 1 ? name : firstName;
}
