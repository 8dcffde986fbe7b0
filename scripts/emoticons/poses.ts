import {
  addReflection,
  applyTransform,
  BODY,
  COLORS,
  drawArm,
  drawDot,
  drawHead,
  drawHeart,
  drawLine,
  drawPaw,
  drawShape,
  drawSparkle,
  EYES,
  MOUTHS,
} from './puppy';

const { ink, cream, pink, red, indigo, violet, yellow, green, water, white } = COLORS;

function drawDrop(x: number, y: number): string {
  return `<path d="M${x} ${y}q13 17 0 21q-13-4 0-21Z" fill="${water}" stroke-width="3"/>`;
}

/** The puppy holds up a round sign with `symbol` on it. */
function drawSignPose(face: string, signColor: string, symbol: string): string[] {
  return [
    applyTransform('translate(-24 0)', BODY + drawArm(204, 168) + drawHead(face, -5) + drawPaw(90, 198)),
    drawLine('M190 126L182 156', ink, 8),
    `<circle cx="196" cy="100" r="33" fill="${signColor}"/>`,
    drawLine(symbol, white, 9),
  ];
}

const RESTING_PAWS = addReflection(drawPaw(94, 202));

/** The layers of each emoticon, back to front. None contains words, so that all suit every language. */
export const POSES: Record<string, string[]> = {
  hello: [
    BODY,
    drawArm(38, 138),
    drawHead(EYES.open + MOUTHS.open, 8),
    drawPaw(146, 202),
    drawLine('M16 124Q20 110 34 106M12 104Q18 92 30 90', indigo),
  ],
  yes: drawSignPose(EYES.wink + MOUTHS.open, green, 'M181 101L192 112L211 89'),
  no: drawSignPose(EYES.closed + MOUTHS.frown, red, 'M184 88L208 112M208 88L184 112'),
  thanks: [
    BODY,
    applyTransform('translate(0 12)', drawHead(EYES.closed + MOUTHS.smile)),
    addReflection(drawPaw(109, 194)),
    drawSparkle(28, 84, 1.1) + drawSparkle(212, 66, 1.2) + drawSparkle(120, 30, 0.9),
  ],
  love: [
    BODY,
    drawHead(EYES.happy + MOUTHS.smile, -7),
    drawHeart(120, 194, 2.7),
    addReflection(drawPaw(84, 190)),
    drawHeart(208, 60, 1.3) + drawHeart(26, 156, 0.9) + drawHeart(214, 112, 0.8),
  ],
  laugh: [
    BODY,
    drawHead(EYES.squeezed + MOUTHS.open + addReflection(drawDrop(66, 108)), -12),
    addReflection(drawPaw(104, 204)),
    drawLine('M192 62L206 48M200 84L220 78M200 106L218 110', yellow, 7),
  ],
  celebrate: [
    BODY,
    addReflection(drawArm(36, 146)),
    drawHead(EYES.happy + MOUTHS.open),
    drawShape('M100 60L120 18L140 60Q120 68 100 60Z', violet),
    drawSparkle(120, 20, 0.8) + drawSparkle(26, 92, 0.9) + drawSparkle(214, 48, 1),
    drawLine('M22 40q12 2 8 14q-2 8 8 10', red) + drawLine('M218 86q-12 2-6 12q4 8-4 12', green),
    drawDot(44, 20, 5, water) + drawDot(192, 18, 5, pink) + drawDot(30, 194, 5, violet),
  ],
  cheer: [
    drawShape(
      'M36 196Q6 140 26 88L42 108Q30 50 56 18L84 44Q104 30 120 10Q136 30 156 44L184 18Q210 50 198 108L214 88Q234 140 204 196Z',
      '#FF8A3D',
    ),
    BODY,
    addReflection(drawArm(46, 166)),
    drawHead(EYES.open + MOUTHS.open + addReflection(drawLine('M82 94L102 101'))),
    drawShape('M68 73Q120 58 172 73L181 88Q120 72 59 88Z', red),
  ],
  sorry: [
    BODY,
    applyTransform('translate(0 10)', drawHead(EYES.squeezed + MOUTHS.frown + drawDrop(170, 72), 6)),
    addReflection(drawPaw(109, 184)),
    drawDrop(212, 64) + drawDrop(30, 84),
  ],
  cry: [
    `<ellipse cx="120" cy="218" rx="92" ry="11" fill="${water}" stroke-width="4"/>`,
    BODY,
    drawHead(addReflection(drawLine('M91 118Q86 140 88 160', water, 13)) + EYES.closed + MOUTHS.round),
    RESTING_PAWS,
    addReflection(drawDrop(32, 118)),
  ],
  surprised: [
    BODY,
    drawHead(EYES.wide + MOUTHS.round),
    addReflection(drawPaw(70, 152)),
    drawLine('M214 30L208 62', red, 11) + drawDot(205, 82, 6, red),
    drawLine('M36 54L22 42M32 78L14 74', yellow, 7),
  ],
  thinking: [
    BODY,
    drawHead(EYES.open + MOUTHS.flat, -13),
    drawPaw(134, 166) + drawPaw(94, 202),
    drawLine('M190 44Q192 24 208 26Q226 32 216 48Q204 56 204 66', violet, 9) + drawDot(203, 84, 6, violet),
  ],
  working: [
    BODY,
    drawHead(
      EYES.open +
        MOUTHS.smile +
        addReflection('<circle cx="92" cy="107" r="18" fill="none" stroke-width="4"/>'),
    ),
    drawLine('M110 105Q120 99 130 105', ink, 4),
    addReflection(drawPaw(60, 208)),
    drawShape('M68 164H172Q178 164 177 171L170 224H70L63 171Q62 164 68 164Z', '#D5DAEA'),
    drawHeart(120, 196, 0.9) + drawDrop(204, 62),
    addReflection(drawLine('M36 190L24 182M32 208H18', indigo)),
  ],
  coffee: [
    BODY,
    drawHead(EYES.closed + MOUTHS.smile, 7),
    drawLine('M36 178Q14 178 16 192Q18 206 38 204', ink, 7),
    drawShape('M32 166H88V204Q88 222 70 222H50Q32 222 32 204Z', violet),
    '<ellipse cx="60" cy="167" rx="28" ry="7" fill="#7A4A2B"/>',
    drawPaw(92, 198) + drawPaw(146, 202),
    drawLine('M26 146q-9-10 0-19q9-9 0-19M42 144q-7-8 0-16', '#AEB7CC'),
  ],
  lunch: [
    BODY,
    drawArm(38, 166),
    drawLine('M42 178L14 112M42 178L30 106', red, 6) + drawPaw(38, 166),
    drawHead(EYES.happy + MOUTHS.open),
    drawShape('M84 190Q80 172 98 172Q104 158 120 164Q136 158 142 172Q160 172 156 190Z', white),
    drawShape('M76 188H164Q162 218 136 226H104Q78 218 76 188Z', water),
    drawPaw(164, 204) + drawSparkle(210, 78, 1.1),
  ],
  sleepy: [
    drawShape('M30 118Q120 96 210 118Q220 152 210 186H30Q20 152 30 118Z', cream),
    applyTransform('translate(0 22)', drawHead(EYES.closed + MOUTHS.smile, -10)),
    drawShape('M26 190Q120 168 214 190V214Q214 224 202 224H38Q26 224 26 214Z', indigo),
    addReflection(drawPaw(88, 182)),
    drawDot(54, 206, 4, yellow) + drawDot(120, 204, 4, yellow) + drawDot(186, 206, 4, yellow),
    drawLine('M184 66H197L184 81H197M202 26H222L202 48H222', violet, 6),
  ],
};
