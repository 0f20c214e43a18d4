export { type Member, useMemberName, useMembers } from "./queries";
