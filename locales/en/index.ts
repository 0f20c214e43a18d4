// Each export is one i18next namespace.
export { default as auth } from "./auth.json";
export { default as calls } from "./calls.json";
export { default as common } from "./common.json";
export { default as errors } from "./errors.json";
export { default as inbox } from "./inbox.json";
export { default as keypad } from "./keypad.json";
export { default as notifications } from "./notifications.json";
export { default as numbers } from "./numbers.json";
export { default as player } from "./player.json";
export { default as settings } from "./settings.json";
export { default as shell } from "./shell.json";
export { default as team } from "./team.json";
export { default as thread } from "./thread.json";
export { default as ui } from "./ui.json";
export { default as voicemail } from "./voicemail.json";
