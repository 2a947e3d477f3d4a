import {darkTheme, lightTheme, type Tone} from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = Object.keys(lightTheme.tints) as Tone[];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function listLowContrastBackgrounds(textColor: string, backgrounds: string[]): string[] {
  return backgrounds.filter(background => {
    const ratio = (getLuminance(textColor) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio) < MIN_TEXT_CONTRAST;
  });
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, {colors, tints}) => {
  it.each(TONES)('keeps %s text legible on its tint and on the screen', tone => {
    const backgrounds = [tints[tone], colors.surface, colors.background];

    expect(listLowContrastBackgrounds(colors[tone], backgrounds)).toEqual([]);
  });

  it('keeps secondary text legible on controls', () => {
    const backgrounds = [colors.input, colors.track, tints.primary];

    expect(listLowContrastBackgrounds(colors.textSecondary, backgrounds)).toEqual([]);
  });

  it('keeps text legible on every fill', () => {
    const {primaryFill, successFill, warningFill, dangerFill, inverse} = colors;
    const backgrounds = [primaryFill, successFill, warningFill, dangerFill, inverse];

    expect(listLowContrastBackgrounds(colors.onFill, backgrounds)).toEqual([]);
  });
});
