export { type Member, memberKeys, useMemberName, useMembers } from "./queries";
