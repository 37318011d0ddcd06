module.exports = globalThis.hostCrypto;
