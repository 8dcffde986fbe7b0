import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { VOICE_MEDIA } from '@/test/support/calls';
import type { Fixture } from './fixture';
import type { OperationInput } from './operations';

/**
 * Who may perform an operation on the fixture's resources. With `anyMember` and `anyAdmin` the input names no
 * resource, so the operation applies to the caller's own workspace. `participants` are the room's members or
 * the resource's owner, and exclude admins.
 */
export type Audience =
  | 'public'
  | 'anyMember'
  | 'anyAdmin'
  | 'workspaceMembers'
  | 'workspaceAdmins'
  | 'ownerAndAdmins'
  | 'participants'
  | 'apiKey';

const date = '2020-03-03';
const dates = { startDate: date, endDate: date };
const vacation = { ...dates, kind: 'annual' };
const shift = { clockInTime: '09:00', clockOutTime: '17:00', reason: 'Correction' };
const post = { title: 'Title', body: 'Body' };
const systemLink = { label: 'Intranet', url: 'https://intranet.example.com/' };
const candidate = { candidate: 'candidate', sdpMid: '0', sdpMLineIndex: 0 };
const pushKeys = {
  p256dh: createECDH('prime256v1').generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};

function buildInput(id: string, body?: object): OperationInput {
  return { params: { id }, body };
}

function buildUpload(content: string): OperationInput {
  const body = new FormData();
  body.append('file', new Blob([content]), 'upload.csv');
  return { body };
}

/** A valid input for every operation, under its audience. A new route or event needs a row here. */
function buildAccessTable({ ids, admin }: Fixture): Record<Audience, Record<string, OperationInput>> {
  const { room: roomId, participant: participantId, owner: memberId } = ids;
  const attendanceRow = { memberId, date: '2020-04-01', status: 'off' };
  const vacationRow = { memberId, startDate: '2020-04-02', endDate: '2020-04-02', kind: 'annual' };
  return {
    public: {
      'POST /auth/start': { body: { email: 'visitor@example.com' } },
      'POST /auth/verify': { body: { email: 'visitor@example.com', code: '000000' } },
      'POST /auth/session': { body: { ticket: 'invalid', workspaceId: ids.workspace } },
      'POST /workspaces': { body: { ticket: 'invalid', name: 'Name', memberName: 'Name', timeZone: 'UTC' } },
      'POST /auth/refresh': { body: { refreshToken: admin.refreshToken } },
      'POST /auth/sign-out': { body: { refreshToken: 'invalid' } },
      'POST /webhooks/:token': { params: { token: 'invalid' }, body: { text: 'Text' } },
      'GET /api/v1/openapi.json': {},
    },
    anyMember: {
      'GET /activity': {},
      'POST /assistant': { body: { question: 'confidential' } },
      'GET /assistant/history': {},
      'DELETE /assistant/history': {},
      'POST /attendance/clock': { body: { action: 'in' } },
      'GET /attendance/policy': {},
      'DELETE /auth/session': {},
      'GET /auth/workspaces': {},
      'GET /channels': {},
      'GET /departments': {},
      'GET /emoticon-links': {},
      'POST /files': buildUpload('Content'),
      'GET /integrations/feed': {},
      'GET /integrations/feed/unread-count': {},
      'GET /members': {},
      'GET /notifications': {},
      'PATCH /notifications/settings': { body: { sendsDigest: false } },
      'DELETE /notifications/summary': {},
      'PUT /notifications/push-subscription': { body: { endpoint: admin.server.url, keys: pushKeys } },
      'GET /posts': {},
      'GET /search': { query: { q: 'confidential' } },
      'GET /system-links': {},
      'GET /time-zones': { query: { language: 'en' } },
      'GET /todos': {},
      'GET /usage': {},
      'POST /vacations': { body: vacation },
      'GET /workspace': {},
      'call:list': {},
      'presence:snapshot': { body: { memberIds: [memberId] } },
      sync: { body: { rooms: { [roomId]: { seq: 0, rev: 0 } } } },
    },
    anyAdmin: {
      'GET /api-keys': {},
      'POST /api-keys': { body: { label: 'Label', scopes: ['message:write'] } },
      'PUT /attendance/policy': { body: { weeklyLimitMinutes: 2400, dailyBreakMinutes: 60 } },
      'GET /attendance/team': {},
      'GET /attendance/team/near-limit': {},
      'GET /attendance/team/export': {},
      'GET /audit-log': {},
      'GET /integrations': {},
      'POST /members/import': buildUpload('email,name\nimported@example.com,Name'),
      'POST /system-links': { body: systemLink },
      'GET /usage/files': { query: { scope: 'workspace' } },
      'PATCH /workspace': { body: { defaultLanguage: 'ko' } },
    },
    workspaceMembers: {
      'POST /auth/switch': { body: { workspaceId: ids.workspace } },
      'GET /members/:id/attendance/today': buildInput(memberId),
      'GET /posts/:id': buildInput(ids.post),
      'GET /posts/:id/comments': buildInput(ids.post),
      'POST /posts/:id/comments': buildInput(ids.post, { body: 'Body' }),
      'POST /rooms': { body: { type: 'group', memberIds: [ids.admin] } },
      'POST /rooms/:id/join': buildInput(ids.publicRoom),
    },
    workspaceAdmins: {
      'DELETE /api-keys/:id': buildInput(ids.apiKey),
      'POST /departments': { body: { name: 'Name', parentId: ids.department } },
      'PATCH /departments/:id': buildInput(ids.department, { name: 'Renamed' }),
      'DELETE /departments/:id': buildInput(ids.department),
      'POST /departments/:id/time-zone': buildInput(ids.department, { timeZone: 'Asia/Tokyo' }),
      'POST /integrations': { body: { kind: 'custom', label: 'Label', targetRoomId: roomId } },
      'PATCH /integrations/:id': buildInput(ids.integration, { label: 'Label' }),
      'POST /integrations/:id/test': buildInput(ids.integration),
      'DELETE /integrations/:id': buildInput(ids.integration),
      'POST /invites': {
        body: { invites: [{ email: 'new@example.com', name: 'Name', departmentId: ids.department }] },
      },
      'POST /invites/:id/resend': buildInput(ids.invitee),
      'PATCH /members/:id': buildInput(ids.invitee, { role: 'admin' }),
      'PUT /posts/:id/pin': buildInput(ids.post, { pinned: true }),
      'PATCH /system-links/:id': buildInput(ids.systemLink, systemLink),
      'DELETE /system-links/:id': buildInput(ids.systemLink),
    },
    ownerAndAdmins: {
      'PUT /attendance/records/:id': buildInput(ids.shift, shift),
      'DELETE /attendance/records/:id': buildInput(ids.shift),
      'GET /members/:id/attendance': buildInput(memberId),
      'POST /members/:id/attendance': buildInput(memberId, { ...shift, date: '2020-03-04' }),
      'GET /members/:id/devices': buildInput(memberId),
      'DELETE /members/:id/devices/:deviceId': { params: { id: memberId, deviceId: ids.device } },
      'GET /members/:id/vacations': { ...buildInput(memberId), query: dates },
      'DELETE /posts/:id': buildInput(ids.post),
      'DELETE /posts/:id/comments/:commentId': { params: { id: ids.post, commentId: ids.comment } },
      'POST /usage/removals': { body: { fileIds: [ids.file] } },
      'DELETE /vacations/:id': buildInput(ids.vacation),
    },
    participants: {
      'POST /emoticon-links': {
        body: {
          source: 'pack_file',
          sourceName: 'Name',
          packs: [{ name: 'Name', fileIds: [ids.unattachedFile] }],
        },
      },
      'POST /emoticon-links/:id/failure': buildInput(ids.emoticonLink),
      'DELETE /emoticon-links/:id': buildInput(ids.emoticonLink),
      'GET /files/:id': buildInput(ids.file),
      'GET /files/:id/preview': buildInput(ids.file),
      'PUT /integrations/feed/read-marker': { body: { messageId: ids.message } },
      'PUT /members/me/photo': { body: { photoId: ids.unattachedFile } },
      'GET /messages/:id': buildInput(ids.message),
      'PATCH /messages/:id': buildInput(ids.message, { body: 'Body' }),
      'DELETE /messages/:id': buildInput(ids.message),
      'POST /messages/:id/forward': buildInput(ids.message, { roomId, clientId: randomUUID() }),
      'POST /messages/:id/notify-anyway': buildInput(ids.directMessage),
      'PUT /messages/:id/pin': buildInput(ids.message, { isPinned: true }),
      'GET /messages/:id/replies': buildInput(ids.message),
      'POST /posts': { body: { ...post, fileIds: [ids.file] } },
      'PUT /posts/:id': buildInput(ids.post, post),
      'PATCH /rooms/:id': buildInput(roomId, { topic: 'Topic' }),
      'GET /rooms/:id/files': buildInput(roomId),
      'GET /rooms/:id/members': buildInput(roomId),
      'POST /rooms/:id/members': buildInput(roomId, { memberIds: [ids.admin] }),
      'DELETE /rooms/:id/members/:memberId': { params: { id: roomId, memberId } },
      'PATCH /rooms/:id/membership': buildInput(roomId, { isFavorite: true }),
      'GET /rooms/:id/messages': buildInput(roomId),
      'GET /rooms/:id/off-hours': buildInput(ids.directRoom),
      'GET /rooms/:id/pins': buildInput(roomId),
      'GET /rooms/:id/unread-counts': { ...buildInput(roomId), query: { seqs: '1' } },
      'POST /todos': { body: { title: 'Title', sourceMessageId: ids.message } },
      'PATCH /todos/:id': buildInput(ids.todo, { status: 'done' }),
      'DELETE /todos/:id': buildInput(ids.todo),
      'call:candidate': { body: { participantId, role: 'publisher', candidate } },
      'call:decline': { body: { callId: ids.call } },
      'call:heartbeat': { body: { participantId } },
      'call:join': {
        body: { participantId: randomUUID(), roomId: ids.directRoom, mode: 'voice', media: VOICE_MEDIA },
      },
      'call:leave': { body: { participantId } },
      'call:media': { body: { participantId, media: { ...VOICE_MEDIA, isMuted: true } } },
      'call:publish': { body: { participantId, sdp: 'v=0' } },
      'call:signal': { body: { participantId, recipientId: ids.peerParticipant, signal: { type: 'ready' } } },
      'call:subscribe': { body: { participantId, streams: [] } },
      'call:subscribe-answer': { body: { participantId, sdp: 'v=0' } },
      'message:send': { body: { roomId, clientId: randomUUID(), body: 'Body' } },
      'reaction:toggle': { body: { messageId: ids.message, emoji: '👍', on: true } },
      'receipt:read': { body: { roomId, seq: 1 } },
      'thread:read': { body: { parentId: ids.message, seq: 1 } },
      typing: { body: { roomId } },
    },
    apiKey: {
      'POST /api/v1/attendance': { body: attendanceRow },
      'POST /api/v1/attendance/batch': { body: { rows: [attendanceRow] } },
      'POST /api/v1/messages': { body: { roomId: ids.publicRoom, body: 'Body' } },
      'POST /api/v1/vacation': { body: vacationRow },
      'POST /api/v1/vacation/batch': { body: { rows: [vacationRow] } },
      'POST /api/v1/vacation/cancel': { body: vacationRow },
    },
  };
}

/** Returns the operation's audience, a valid input, and a caller who is entitled to send it. */
export function getAccessRule(fixture: Fixture, operationName: string) {
  const match = Object.entries(buildAccessTable(fixture)).find(([, inputs]) => operationName in inputs);
  if (!match) throw new Error(`"${operationName}" has no row in access-table.ts.`);
  const audience = match[0] as Audience;
  const { admin, apiKey, owner } = fixture;
  const callerByAudience = { anyAdmin: admin, workspaceAdmins: admin, apiKey };
  return { audience, input: match[1][operationName]!, entitledCaller: callerByAudience[audience] ?? owner };
}
