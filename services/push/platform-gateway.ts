import type { CreatePushGateway } from './push-gateway';

/** A phone has no gateway, because each one that is available depends on Apple's or Google's push service. */
export const createPlatformGateway: CreatePushGateway | undefined = undefined;
