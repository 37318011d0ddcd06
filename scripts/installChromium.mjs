// Installs a browser for the tests if there is none, without asking.
import { spawnSync } from 'node:child_process';
import { findChromium } from './findChromium.mjs';

const asRoot = process.getuid?.() === 0 ? '' : 'sudo -n ';
const apt = `${asRoot}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;

const ways = {
  "Playwright's download": 'npx playwright install --no-shell chromium',
  apt: `${apt} update && ${apt} install -y --no-install-recommends chromium`,
};

for (const [way, command] of Object.entries(ways)) {
  if (findChromium()) break;
  console.log(`Installing Chromium with ${way}.`);
  spawnSync(command, { shell: true, stdio: 'ignore' });
}

if (!findChromium()) {
  console.error(
    'Chromium could not be installed. Install it or Chrome, or set CHROMIUM to its path.\n' +
      `To see what went wrong, run: ${Object.values(ways)[0]}`,
  );
  process.exitCode = 1;
}
