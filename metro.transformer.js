const { getDefaultConfig } = require('@react-native/metro-config');

const babelTransformer = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);

/** PDF.js runs inside the PDF viewer's WebView, so importing it yields its source text. */
const TEXT_MODULE_PATTERN = /pdfjs-dist[/\\].*\.min\.mjs$/;

module.exports = {
  ...babelTransformer,
  transform: input =>
    babelTransformer.transform(
      TEXT_MODULE_PATTERN.test(input.filename)
        ? { ...input, src: `export default ${JSON.stringify(input.src)};` }
        : input,
    ),
};
