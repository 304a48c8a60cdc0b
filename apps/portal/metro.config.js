const path = require('node:path');
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const { mkdirSync, writeFileSync } = require('node:fs');

/** Android's WebView can't show a PDF, so the app carries pdf.js as one script for it to run. */
function buildPdfScript() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'src/platform/pdf/webview.web.ts')],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari16'],
    logLevel: 'error',
  });
  const file = path.join(__dirname, 'dist/pdf-script.json');
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(outputFiles[0].text));
  return file;
}

const config = getDefaultConfig(__dirname);
const pdfScript = buildPdfScript();

config.resolver.resolveRequest = (context, name, platform) =>
  name === './script' && context.originModulePath.includes(path.join('platform', 'pdf'))
    ? { type: 'sourceFile', filePath: pdfScript }
    : context.resolveRequest(context, name, platform);

module.exports = config;
