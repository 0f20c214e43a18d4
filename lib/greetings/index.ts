export {
  findEffectiveGreeting,
  getGreetingName,
  getGreetingSource,
  MAX_GREETING_BYTES,
  MAX_GREETING_NAME_LENGTH,
  MAX_GREETING_SEC,
} from "./greeting";
export {
  type Greeting,
  greetingKeys,
  type GreetingKind,
  useCreateGreeting,
  useDeleteGreeting,
  useGreetings,
  useUpdateGreeting,
} from "./queries";
