/** SVG markup. The app renders it with react-native-svg, and `npm run artwork` rasterises it. */
export type Markup = string;

export type Point = readonly [x: number, y: number];

type Attributes = Record<string, string | number>;

export function drawElement(
  tagName: string,
  attributes: Attributes,
  children: Markup[] = [],
): Markup {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  return `<${tagName}${attributeText}>${children.join('')}</${tagName}>`;
}

export function drawDocument(
  width: number,
  height: number,
  children: Markup[],
): Markup {
  return drawElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` },
    children,
  );
}

export function drawShape(pathData: string, fill: string, opacity = 1): Markup {
  return drawElement('path', { d: pathData, fill, opacity });
}

export function drawStroke(
  pathData: string,
  stroke: string,
  width: number,
  opacity = 1,
): Markup {
  return drawElement('path', {
    d: pathData,
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    opacity,
  });
}

export function drawCircle(
  [cx, cy]: Point,
  radius: number,
  fill: string,
  opacity = 1,
): Markup {
  return drawElement('circle', { cx, cy, r: radius, fill, opacity });
}

/** Moves the origin of `children` to `origin`, and scales 100 of their units to `size`. */
export function drawGroup(
  [x, y]: Point,
  size: number,
  children: Markup[],
): Markup {
  return drawElement(
    'g',
    { transform: `translate(${x} ${y}) scale(${size / 100})` },
    children,
  );
}

/** Fills `pathData` with `colours`, evenly spaced from top to bottom. */
export function drawGradient(pathData: string, colours: string[]): Markup {
  const id = `gradient${colours.join('').replaceAll('#', '')}`;
  const stops = colours.map((colour, index) =>
    drawElement('stop', {
      offset: index / (colours.length - 1),
      'stop-color': colour,
    }),
  );
  const gradient = drawElement(
    'linearGradient',
    { id, x1: 0, y1: 0, x2: 0, y2: 1 },
    stops,
  );
  return (
    drawElement('defs', {}, [gradient]) + drawShape(pathData, `url(#${id})`)
  );
}

export function drawClipped(
  id: string,
  clipShape: Markup,
  children: Markup[],
): Markup {
  return (
    drawElement('defs', {}, [drawElement('clipPath', { id }, [clipShape])]) +
    drawElement('g', { 'clip-path': `url(#${id})` }, children)
  );
}
