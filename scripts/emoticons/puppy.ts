/** SVG fragments of the starter pack's courtyard puppy, on a 240 by 240 canvas. */

export const COLORS = {
  ink: '#3B2A2F',
  fur: '#F6B96B',
  cream: '#FFF6E6',
  pink: '#FF9AA2',
  red: '#F2545B',
  indigo: '#5865F2',
  violet: '#A777E3',
  yellow: '#FFD23F',
  green: '#22C55E',
  water: '#7CC8FF',
  white: '#FFFFFF',
};
const { ink, fur, cream, pink, red, indigo, yellow, white } = COLORS;

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color = ink, width = 5): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawDot(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="none"/>`;
}

export function applyTransform(transform: string, fragment: string): string {
  return `<g transform="${transform}">${fragment}</g>`;
}

/** The fragment, and its reflection about the canvas's vertical centre line. */
export function addReflection(fragment: string): string {
  return fragment + applyTransform('translate(240 0) scale(-1 1)', fragment);
}

export function drawHeart(x: number, y: number, scale: number): string {
  const heart = `<path d="M0 12C-22-2-12-20 0-8C12-20 22-2 0 12Z" fill="${red}" stroke-width="${4 / scale}"/>`;
  return applyTransform(`translate(${x} ${y}) scale(${scale})`, heart);
}

export function drawSparkle(x: number, y: number, scale: number): string {
  const sparkle = `<path d="M0-14Q3-3 14 0Q3 3 0 14Q-3 3-14 0Q-3-3 0-14Z" fill="${yellow}" stroke-width="${3 / scale}"/>`;
  return applyTransform(`translate(${x} ${y}) scale(${scale})`, sparkle);
}

export function drawPaw(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="13" fill="${cream}"/>`;
}

/** A foreleg from the nearer shoulder to a paw at (`x`, `y`). */
export function drawArm(x: number, y: number): string {
  const path = `M${x < 120 ? 88 : 152} 182L${x} ${y}`;
  return drawLine(path, ink, 29) + drawLine(path, fur, 19) + drawPaw(x, y) + drawDot(x, y, 5, pink);
}

export const EYES = {
  open:
    drawDot(92, 108, 7, ink) +
    drawDot(148, 108, 7, ink) +
    drawDot(94, 105, 2.4, white) +
    drawDot(150, 105, 2.4, white),
  happy: addReflection(drawLine('M83 111Q92 98 101 111')),
  closed: addReflection(drawLine('M83 108Q92 117 101 108')),
  squeezed: addReflection(drawLine('M84 100L99 108L84 115')),
  wink: drawDot(92, 108, 7, ink) + drawDot(94, 105, 2.4, white) + drawLine('M156 101L141 108L156 114'),
  wide: addReflection(
    `<circle cx="91" cy="105" r="12" fill="${white}" stroke-width="4"/>${drawDot(91, 105, 4, ink)}`,
  ),
};

export const MOUTHS = {
  smile: addReflection(drawLine('M120 126Q114 139 105 131', ink, 4)),
  open: `<path d="M107 130Q120 134 133 130Q132 150 120 150Q108 150 107 130Z" fill="${red}" stroke-width="4"/>`,
  round: `<ellipse cx="120" cy="141" rx="7" ry="9" fill="${red}" stroke-width="4"/>`,
  frown: drawLine('M110 141Q120 131 130 141', ink, 4),
  flat: drawLine('M112 138L129 136', ink, 4),
};

export const BODY = [
  drawShape('M160 212Q196 216 196 190Q194 174 180 178Q172 184 178 192Q170 196 158 192Z', fur),
  drawShape('M84 160Q68 196 76 214Q80 224 96 224H144Q160 224 164 214Q172 196 156 160Z', fur),
  `<ellipse cx="120" cy="203" rx="25" ry="18" fill="${cream}" stroke="none"/>`,
].join('');

const SCARF = drawShape('M80 156Q120 172 160 156Q160 172 138 178L120 192L102 178Q80 172 80 156Z', indigo);
const SKULL_PATH =
  'M120 52C166 52 188 84 188 116C188 150 158 164 120 164C82 164 52 150 52 116C52 84 74 52 120 52Z';

const HEAD = [
  addReflection(drawShape('M60 88Q50 46 66 30Q92 34 106 58Z', fur)),
  addReflection(`<path d="M68 68Q65 52 70 44Q82 48 88 57Z" fill="${pink}" stroke="none"/>`),
  drawShape(SKULL_PATH, fur),
  `<path d="M53 124Q80 112 100 122Q108 104 120 104Q132 104 140 122Q160 112 187 124C182 152 156 164 120 164C84 164 58 152 53 124Z" fill="${cream}" stroke="none"/>`,
  drawLine(SKULL_PATH),
  addReflection(`<ellipse cx="97" cy="87" rx="8" ry="5" fill="${cream}" stroke="none"/>`),
  addReflection(`<ellipse cx="77" cy="131" rx="11" ry="7" fill="${pink}" stroke="none"/>`),
  `<path d="M113 119H127Q126 126 120 127Q114 126 113 119Z" fill="${ink}" stroke-width="3"/>`,
].join('');

export function drawHead(face: string, tiltDegrees = 0): string {
  return SCARF + applyTransform(`rotate(${tiltDegrees} 120 150)`, HEAD + face);
}

/** Wraps `fragment` in a document and gives it a white border, which keeps it visible in the dark theme. */
export function createStickerSvg(fragment: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 240">
    <filter id="border" filterUnits="userSpaceOnUse" x="0" y="0" width="240" height="240">
      <feGaussianBlur in="SourceAlpha" stdDeviation="2.6"/>
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 22 -0.8"/>
      <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge>
    </filter>
    <g filter="url(#border)" stroke="${ink}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">${fragment}</g>
  </svg>`;
}
