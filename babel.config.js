/** Hermes rejects `import.meta`. pdfkit and zip.js read it only to find files that we never use. */
const emptyImportMeta = () => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') path.replaceWithSourceString('({})');
    },
  },
});

/** Metro rejects `import(address)`, with which zip.js would load a codec that we never ask for. */
const refuseImportByAddress = () => ({
  visitor: {
    CallExpression(path, { filename }) {
      if (path.node.callee.type === 'Import' && filename.includes('@zip.js')) {
        path.replaceWithSourceString("Promise.reject(new Error('Only bundled code can load.'))");
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [emptyImportMeta, refuseImportByAddress],
};
