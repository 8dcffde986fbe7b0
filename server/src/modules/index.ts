import type { ServerModule } from '../server-module';
import { apiKeysModule } from './api-keys/api-keys.module';
import { assistantModule } from './assistant/assistant.module';
import { attendanceModule } from './attendance/attendance.module';
import { auditModule } from './audit/audit.module';
import { authModule } from './auth/auth.module';
import { callsModule } from './calls/calls.module';
import { departmentsModule } from './departments/departments.module';
import { devicesModule } from './devices/devices.module';
import { emoticonsModule } from './emoticons/emoticons.module';
import { filesModule } from './files/files.module';
import { integrationsModule } from './integrations/integrations.module';
import { memberImportModule } from './member-import/member-import.module';
import { membersModule } from './members/members.module';
import { messagesModule } from './messages/messages.module';
import { notificationsModule } from './notifications/notifications.module';
import { openApiModule } from './open-api/open-api.module';
import { postsModule } from './posts/posts.module';
import { presenceModule } from './presence/presence.module';
import { receiptsModule } from './receipts/receipts.module';
import { roomsModule } from './rooms/rooms.module';
import { searchModule } from './search/search.module';
import { syncModule } from './sync/sync.module';
import { systemLinksModule } from './system-links/system-links.module';
import { todosModule } from './todos/todos.module';
import { usageModule } from './usage/usage.module';
import { workspacesModule } from './workspaces/workspaces.module';

const modules: ServerModule[] = [
  apiKeysModule,
  assistantModule,
  attendanceModule,
  auditModule,
  authModule,
  callsModule,
  departmentsModule,
  devicesModule,
  emoticonsModule,
  filesModule,
  integrationsModule,
  memberImportModule,
  membersModule,
  messagesModule,
  notificationsModule,
  openApiModule,
  postsModule,
  presenceModule,
  receiptsModule,
  roomsModule,
  searchModule,
  syncModule,
  systemLinksModule,
  todosModule,
  usageModule,
  workspacesModule,
];

export const routes = modules.flatMap((module) => module.routes ?? []);
export const socketHandlers = modules.flatMap((module) => module.socketHandlers ?? []);
export const subscriptions = modules.flatMap((module) => module.subscriptions ?? []);
export const jobWorkers = modules.flatMap((module) => module.jobWorkers ?? []);
export const backgroundTasks = modules.flatMap((module) => module.backgroundTasks ?? []);
