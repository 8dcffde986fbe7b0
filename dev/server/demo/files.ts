import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import dayjs from 'dayjs';
import sharp from 'sharp';
import type { MessageDraft } from '@/contract/messages';
import type { ServerContext } from '@/server/src/context';
import { createFile } from '@/server/src/modules/files/uploads.service';
import { sendMessage } from '@/server/src/modules/messages/sending.service';
import { createRoom } from '@/server/src/modules/rooms/rooms.service';
import type { DemoCompany, DemoMemberKey } from './company';

const TIN_COLORS = ['#5F8F5B', '#D98A94', '#D9A441'];
const QUOTES_CSV =
  'supplier,finish,unit price,lead time\nHaneul Print,matte,0.84,18 days\nSen Pack,gloss,0.71,30 days\n';

function drawTin(color: string, index: number): string {
  return `<g transform="translate(${150 + index * 320} 190)">
    <ellipse cx="130" cy="430" rx="150" ry="18" fill="#DDD2BE"/>
    <rect y="40" width="260" height="390" rx="28" fill="${color}"/>
    <rect x="-8" width="276" height="74" rx="20" fill="#3E3A36"/>
    <circle cx="130" cy="245" r="88" fill="#FBF7EE"/>
    <path d="M88 288Q78 200 176 198Q180 292 88 288Z" fill="${color}"/>
    <path d="M88 288L152 224" stroke="#FBF7EE" stroke-width="6"/>
  </g>`;
}

function renderTinImage(): Promise<Buffer> {
  const content = `<rect width="1200" height="800" fill="#F3ECDF"/>${TIN_COLORS.map(drawTin).join('')}`;
  return sharp(Buffer.from(`<svg width="1200" height="800">${content}</svg>`))
    .png()
    .toBuffer();
}

/** A channel with an image, a document and emoticons. */
export async function seedFiles(liveContext: ServerContext, { actors }: DemoCompany): Promise<void> {
  const sentAt = dayjs(liveContext.clock.now()).subtract(3, 'hour').toDate();
  const context = { ...liveContext, clock: { now: () => sentAt } };
  const { id: roomId } = await createRoom(context, actors.mateo, {
    type: 'channel',
    name: 'packaging',
    topic: 'Tins, labels and print quotes',
    isPublic: true,
    memberIds: [actors.jiwon, actors.seoyeon, actors.sari].map(({ memberId }) => memberId),
  });

  async function sendContent(senderKey: DemoMemberKey, content: Partial<MessageDraft>): Promise<void> {
    await sendMessage(context, actors[senderKey].memberId, { roomId, clientId: randomUUID(), ...content });
  }

  async function sendFile(
    senderKey: DemoMemberKey,
    name: string,
    mime: string,
    bytes: Buffer,
  ): Promise<void> {
    const file = await createFile(context, actors[senderKey], { name, mime, chunks: Readable.from(bytes) });
    await sendContent(senderKey, { fileId: file.id });
  }

  await sendContent('mateo', { body: 'Here are the three spring tins.' });
  await sendFile('mateo', 'spring-tins.png', 'image/png', await renderTinImage());
  await sendContent('seoyeon', { emoticonRef: 'starter:love' });
  await sendFile('sari', 'Print quotes.csv', 'text/csv', Buffer.from(QUOTES_CSV));
  await sendContent('jiwon', { emoticonRef: 'starter:thanks' });
}
