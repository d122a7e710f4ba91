import { PALETTES, TONES } from './palettes';

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  const surfaces = [
    palette.background,
    palette.header,
    palette.surface,
    palette.insetSurface,
    palette.accentSurface,
  ];
  const getMinContrast = (color: string, backgrounds: string[]) =>
    Math.min(...backgrounds.map((background) => getContrast(color, background)));

  test.each(Object.values(TONES))(
    '$foreground has a contrast of 4.5 on every surface',
    ({ foreground, surface }) => {
      expect(
        getMinContrast(palette[foreground], [...surfaces, palette[surface]]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('onDangerFill has a contrast of 4.5 on dangerFill', () => {
    expect(getContrast(palette.onDangerFill, palette.dangerFill)).toBeGreaterThanOrEqual(4.5);
  });

  test('controlBorder has a contrast of 3 on every surface', () => {
    expect(getMinContrast(palette.controlBorder, surfaces)).toBeGreaterThanOrEqual(3);
  });
});
