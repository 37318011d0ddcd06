// `npm run demo`: the app with a sample home, in a store of its own.
import { join } from 'node:path';
import { serve } from '../cli/serve';
import { buildWithEntry } from './buildWithEntry';
import { samplePin } from './sampleItems';

async function main(): Promise<void> {
  const folder = await buildWithEntry(join(__dirname, 'main.ts'), 'demo');
  const { address } = await serve(folder, Number(process.env.PORT || 4664));
  console.log(`The sample home is at ${address}\nIts PIN is ${samplePin}. Press Ctrl+C to stop.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
