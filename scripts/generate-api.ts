/**
 * Regenerates server/openapi.yaml from the server, the app's API types from that file, and the
 * app's copy of the server's emergency number patterns.
 */
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";

const SPECTACULAR_COMMAND = "spectacular --settings dev.settings --urlconf ringfolk.config.urls";

execFileSync(
  "poetry",
  `run python manage.py ${SPECTACULAR_COMMAND} --fail-on-warn --file openapi.yaml`.split(" "),
  { cwd: "server", stdio: "inherit" },
);
execFileSync(
  "openapi-typescript",
  ["server/openapi.yaml", "--default-non-nullable=false", "--output", "lib/api/schema.d.ts"],
  { stdio: "inherit" },
);

const emergencyPatterns = execFileSync(
  "poetry",
  "run python manage.py export_emergency_patterns --settings dev.settings".split(" "),
  { cwd: "server" },
);
writeFileSync("lib/format/emergency-patterns.json", emergencyPatterns);
