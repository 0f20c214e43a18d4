export { type Member, useMemberName, useMembers, useMemberShortName } from "./queries";
