// `npm install --global GIT-ADDRESS` links its temporary clone into the global folder by mistake,
// unpacks the package through that link, and then deletes the clone. This puts the folder back.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { _PACOTE_NO_PREPARE_: isGitInstall, npm_config_global, npm_package_name } = process.env;

if (isGitInstall && npm_config_global === 'true') {
  const installed = join(execSync('npm root --global').toString().trim(), npm_package_name);
  if (existsSync(installed) && realpathSync(installed) === realpathSync('.')) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}
