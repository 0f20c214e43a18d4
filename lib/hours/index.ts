export { describeOpenStatus, useOpenStatusLabel } from "./open-status";
export { type Hours, hoursKeys, type Schedule, useHours, useSaveHours } from "./queries";
export { getTimeZoneCity, getTimeZoneName, searchTimeZones } from "./time-zones";
