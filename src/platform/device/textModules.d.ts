/** See metro.transformer.js. */
declare module 'pdfjs-dist/legacy/build/*.min.mjs' {
  const sourceText: string;
  export default sourceText;
}
