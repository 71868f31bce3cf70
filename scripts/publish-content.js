import { publishContent } from './lib/publish-content.js';
import { runOperatorScript } from './lib/run-operator-script.js';

await runOperatorScript(async () => {
  for (const summary of await publishContent(process.argv.slice(2))) console.log(summary);
});
