import path from 'node:path';

import { EXPORT_ARGS, ROOT_DIRECTORY, runProcess, runScript } from './processes';

// Builds the dev entry for the web into dev/dist, which browser tests and benchmarks load.
runScript(() =>
  runProcess('expo', [...EXPORT_ARGS, '--platform', 'web', ...process.argv.slice(2)], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
  }),
);
