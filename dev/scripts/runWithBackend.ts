import { runProcess, runScript } from './processes';
import { startBackend, warmFunctions } from './startBackend';

// Runs the npm scripts named in the arguments, in order, against an empty backend.
runScript(async () => {
  await startBackend();
  await warmFunctions();
  for (const scriptName of process.argv.slice(2)) await runProcess('npm', ['run', scriptName]);
});
