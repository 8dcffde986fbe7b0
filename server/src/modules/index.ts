import type { ServerModule } from '../server-module';
import { authModule } from './auth/auth.module';
import { filesModule } from './files/files.module';
import { membersModule } from './members/members.module';
import { workspacesModule } from './workspaces/workspaces.module';

const modules: ServerModule[] = [authModule, filesModule, membersModule, workspacesModule];

export const routes = modules.flatMap((module) => module.routes ?? []);
export const socketHandlers = modules.flatMap((module) => module.socketHandlers ?? []);
export const subscriptions = modules.flatMap((module) => module.subscriptions ?? []);
export const jobWorkers = modules.flatMap((module) => module.jobWorkers ?? []);
export const backgroundTasks = modules.flatMap((module) => module.backgroundTasks ?? []);
