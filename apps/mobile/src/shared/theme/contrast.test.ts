import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import palette from './palette.json';

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = ['text', 'secondary', 'primary', 'success', 'warning', 'danger'];
const PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => ['background', 'surface', 'muted'].map((fill) => [text, fill])),
  ...['primary', 'success', 'warning', 'danger'].map((text) => [text, `${text}Tint`]),
  ['onPrimary', 'primary'],
  ['text', 'raised'],
];

function blendColors(foreground, background) {
  const { a: alpha, ...top } = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel) => top[channel] * alpha + bottom[channel] * (1 - alpha);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') });
}

describe.each(Object.entries(palette))('%s theme', (_scheme, colors) => {
  it.each(PAIRS)('%s is readable on %s', (text, fill) => {
    const background = blendColors(colors[fill], colors.background);

    expect(colord(colors[text]).contrast(background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
