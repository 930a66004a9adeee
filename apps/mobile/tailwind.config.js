const path = require('node:path');
const palette = require('./src/shared/theme/palette.json');

module.exports = {
  content: ['src', 'dev/panel', 'dev/stand-ins'].map((directory) =>
    path.join(__dirname, directory, '**/*.tsx'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palette.light).map((token) => [token, `var(--color-${token})`]),
      ),
      borderRadius: { chip: '12px', input: '20px', card: '24px' },
    },
  },
};
