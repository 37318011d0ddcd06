import { spawnSync } from 'node:child_process';
import { filesIn, type Check } from './project';

export const hasActionlint = !spawnSync('actionlint', ['-version']).error;

export const checkWorkflow: Check = (root) => {
  const workflows = filesIn(root, '.github/workflows', /\.ya?ml$/);
  const run = spawnSync('actionlint', ['-oneline', ...workflows], { cwd: root, encoding: 'utf8' });
  if (run.error) return ['actionlint is not on the PATH'];
  return run.status === 0 ? [] : (run.stdout + run.stderr).trim().split('\n');
};
