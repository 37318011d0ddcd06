// Usage: npm run vocabulary
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compile } from './compile';
import { readSource, searchFolder } from './source';

try {
  writeFileSync(join(searchFolder, 'vocabulary.generated.json'), compile(readSource()));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
