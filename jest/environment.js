const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { TestEnvironment } = require('jest-environment-node');

/** Gives each test file a scratch folder, and a way to load ES modules that Jest cannot. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.scratchFolder = mkdtempSync(join(tmpdir(), 'home-guide-'));
    this.global.importOutsideJest = (name) => import(name);
  }

  async teardown() {
    rmSync(this.global.scratchFolder, { recursive: true, force: true });
    await super.teardown();
  }
};
