import type { AxiosInstance } from 'axios';
import { uniqBy } from '@/tree-shaken/es-toolkit';
import * as z from '@/tree-shaken/zod';
import type { MatrixSession } from './matrix-session';
import type { SourceImage, SourcePack } from './source-pack';

// Each list has the event type of Matrix 1.19, then the one of MSC2545, which many clients still write.
const ENABLED_PACKS_TYPES = ['m.image_pack.rooms', 'im.ponies.emote_rooms'];
const ROOM_PACK_TYPES = ['m.room.image_pack', 'im.ponies.room_emotes'];
/** MSC2545 only: Matrix 1.19 has no personal pack. */
const PERSONAL_PACK_TYPE = 'im.ponies.user_emotes';

/** `mxc://<server name>/<media id>`. The strict form prevents path traversal in the media request. */
const CONTENT_URI = /^mxc:\/\/([A-Za-z0-9[][\w.:\]-]*\/[\w-]+)$/;

const enabledPacksSchema = z.object({ rooms: z.record(z.string(), z.record(z.string(), z.unknown())) });
const roomNameSchema = z.object({ name: z.string() });
const imageSchema = z.object({ url: z.string() });
const packSchema = z.object({
  images: z.record(z.string(), z.unknown()),
  pack: z.object({ display_name: z.string().nullish() }).nullish(),
});

type PackContent = z.infer<typeof packSchema>;
type PackAddress = { roomId: string; stateKey: string };

/** Resolves with `undefined` if the event is absent or malformed, or is in a room that the account left. */
async function readEvent<Content>(
  client: AxiosInstance,
  pathSegments: string[],
  schema: z.ZodType<Content>,
): Promise<Content | undefined> {
  const { data } = await client.get(`/v3/${pathSegments.map(encodeURIComponent).join('/')}`, {
    validateStatus: (status) => [200, 403, 404].includes(status),
  });
  return schema.safeParse(data).data;
}

async function downloadImage(client: AxiosInstance, image: unknown): Promise<Uint8Array | undefined> {
  const mediaPath = imageSchema.safeParse(image).data?.url.match(CONTENT_URI)?.[1];
  if (!mediaPath) return undefined;
  const response = await client.get<ArrayBuffer>(`/v1/media/download/${mediaPath}`, {
    responseType: 'arraybuffer',
    // 502 and 504 concern the remote server that hosts this one image.
    validateStatus: (status) => [200, 404, 502, 504].includes(status),
  });
  return response.status === 200 ? new Uint8Array(response.data) : undefined;
}

function createSourcePack(client: AxiosInstance, content: PackContent, defaultName: string): SourcePack {
  const images = Object.entries(content.images).map(([shortcode, image]): SourceImage => ({
    name: shortcode,
    loadBytes: () => downloadImage(client, image),
  }));
  return { name: content.pack?.display_name || defaultName, images };
}

async function listEnabledPacks({ client, userId }: MatrixSession): Promise<PackAddress[]> {
  const addresses: PackAddress[] = [];
  for (const eventType of ENABLED_PACKS_TYPES) {
    const content = await readEvent(client, ['user', userId, 'account_data', eventType], enabledPacksSchema);
    for (const [roomId, packsByStateKey] of Object.entries(content?.rooms ?? {})) {
      addresses.push(...Object.keys(packsByStateKey).map((stateKey) => ({ roomId, stateKey })));
    }
  }
  return uniqBy(addresses, (address) => JSON.stringify(address));
}

async function readRoomPack(
  client: AxiosInstance,
  { roomId, stateKey }: PackAddress,
): Promise<SourcePack | undefined> {
  for (const eventType of ROOM_PACK_TYPES) {
    const content = await readEvent(client, ['rooms', roomId, 'state', eventType, stateKey], packSchema);
    if (!content) continue;
    const room = await readEvent(client, ['rooms', roomId, 'state', 'm.room.name', ''], roomNameSchema);
    return createSourcePack(client, content, room?.name || stateKey || 'Matrix');
  }
  return undefined;
}

/** The account's personal pack and the room packs that it has enabled everywhere. */
export async function listMatrixPacks(session: MatrixSession): Promise<SourcePack[]> {
  const { client, userId } = session;
  const personalPack = await readEvent(
    client,
    ['user', userId, 'account_data', PERSONAL_PACK_TYPE],
    packSchema,
  );
  const packs = personalPack ? [createSourcePack(client, personalPack, userId)] : [];
  for (const address of await listEnabledPacks(session)) {
    const pack = await readRoomPack(client, address);
    if (pack) packs.push(pack);
  }
  return packs;
}
