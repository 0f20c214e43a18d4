/** Regenerates server/openapi.yaml from the server, and the app's API types from that file. */
import { execFileSync } from 'node:child_process';

const SPECTACULAR_COMMAND = 'spectacular --settings dev.settings --urlconf ringfolk.config.urls';

execFileSync(
  'poetry',
  `run python manage.py ${SPECTACULAR_COMMAND} --fail-on-warn --file openapi.yaml`.split(' '),
  { cwd: 'server', stdio: 'inherit' },
);
execFileSync(
  'openapi-typescript',
  ['server/openapi.yaml', '--default-non-nullable=false', '--output', 'lib/api/schema.d.ts'],
  { stdio: 'inherit' },
);
