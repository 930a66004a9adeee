const { cpSync } = require('node:fs');
const path = require('node:path');

// Skia's browser build loads these two files from the preview's public directory.
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(__dirname, 'public', fileName),
  );
}
