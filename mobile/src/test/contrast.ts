/** The WCAG relative luminance of 8-bit sRGB channels. */
function computeLuminance(channels: ArrayLike<number>) {
  const [red, green, blue] = Array.from(channels, (channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function parseHexColour(colour: string) {
  return Buffer.from(colour.slice(1), 'hex');
}

export function computeContrastRatio(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
