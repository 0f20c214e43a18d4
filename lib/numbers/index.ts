export {
  type BusinessNumber,
  numberKeys,
  useActiveNumbers,
  useNumber,
  useNumbers,
} from "./queries";
