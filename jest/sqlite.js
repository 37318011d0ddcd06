module.exports = async () =>
  (await globalThis.importOutsideJest('@sqlite.org/sqlite-wasm')).default();
