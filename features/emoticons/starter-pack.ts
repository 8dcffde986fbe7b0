/** `scripts/emoticons/render-starter-pack.ts` renders the images. */
const IMAGE_BY_NAME = {
  hello: require('@/assets/emoticons/hello.webp'),
  yes: require('@/assets/emoticons/yes.webp'),
  no: require('@/assets/emoticons/no.webp'),
  thanks: require('@/assets/emoticons/thanks.webp'),
  love: require('@/assets/emoticons/love.webp'),
  laugh: require('@/assets/emoticons/laugh.webp'),
  celebrate: require('@/assets/emoticons/celebrate.webp'),
  cheer: require('@/assets/emoticons/cheer.webp'),
  sorry: require('@/assets/emoticons/sorry.webp'),
  cry: require('@/assets/emoticons/cry.webp'),
  surprised: require('@/assets/emoticons/surprised.webp'),
  thinking: require('@/assets/emoticons/thinking.webp'),
  working: require('@/assets/emoticons/working.webp'),
  coffee: require('@/assets/emoticons/coffee.webp'),
  lunch: require('@/assets/emoticons/lunch.webp'),
  sleepy: require('@/assets/emoticons/sleepy.webp'),
};

type StarterName = keyof typeof IMAGE_BY_NAME;

export const STARTER_EMOTICON_BY_REF = new Map<string, { name: StarterName; image: number }>(
  Object.entries(IMAGE_BY_NAME).map(([name, image]) => [
    `starter:${name}`,
    { name: name as StarterName, image },
  ]),
);

export const STARTER_REFS = [...STARTER_EMOTICON_BY_REF.keys()];
