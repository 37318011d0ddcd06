/** Hermes rejects `import.meta`. pdfkit reads it only to find a colour profile that we never use. */
const emptyImportMeta = () => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') path.replaceWithSourceString('({})');
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [emptyImportMeta],
};
