import { MAX_BADGE_COUNT } from '@/contract/unread';
import { setBadgeCount } from '@/services/notifications';
import { noop, once } from '@/tree-shaken/es-toolkit';

const APP_NAME = 'Madang';
const ICON_URL = '/app/icon-192.png';
const ICON_SIZE = 64;
const BADGE_RADIUS = 22;
const BADGE_CENTER = ICON_SIZE - BADGE_RADIUS;
const MAX_ICON_COUNT = 9;

const loadIcon = once(async () => {
  const image = new Image();
  image.src = ICON_URL;
  await image.decode();
  return image;
});

function renderIcon(image: HTMLImageElement, count: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: ICON_SIZE, height: ICON_SIZE });
  const context = canvas.getContext('2d');
  if (!context || count === 0) return ICON_URL;
  context.drawImage(image, 0, 0, ICON_SIZE, ICON_SIZE);
  context.fillStyle = '#DC2626';
  context.arc(BADGE_CENTER, BADGE_CENTER, BADGE_RADIUS, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = '#FFFFFF';
  context.font = 'bold 32px sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(
    count > MAX_ICON_COUNT ? `${MAX_ICON_COUNT}+` : String(count),
    BADGE_CENTER,
    BADGE_CENTER + 2,
  );
  return canvas.toDataURL();
}

async function updateFavicon(count: number): Promise<void> {
  const iconUrl = renderIcon(await loadIcon(), count);
  document.querySelector('link[rel~="icon"]')?.setAttribute('href', iconUrl);
}

/** Shows `count` in the tab's title and icon, and on the installed app's icon. */
export function showUnreadBadge(count: number): void {
  const label = count >= MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT - 1}+` : count;
  document.title = count > 0 ? `(${label}) ${APP_NAME}` : APP_NAME;
  // The icon cannot load offline before the first precache, and a browser may refuse the badge.
  Promise.all([updateFavicon(count), setBadgeCount(count)]).catch(noop);
}
