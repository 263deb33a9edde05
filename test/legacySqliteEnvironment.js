const { TestEnvironment } = require('jest-environment-node');

/** Loads SQLite 3.8.7 outside the test sandbox, inside which its asm.js runs several times slower. */
module.exports = class LegacySqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.legacySqlJs = require('sql.js-legacy');
  }
};
