import { deviceEndpoints } from '@/contract/devices';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../server-module';
import { listDevices, signOutDevice } from './devices.service';

export const devicesModule: ServerModule = {
  routes: [
    defineRoute(deviceEndpoints.listDevices, async ({ context, actor, params }) => ({
      devices: await listDevices(context, actor, params.id),
    })),
    defineRoute(deviceEndpoints.signOutDevice, async ({ context, actor, params }) => {
      await signOutDevice(context, actor, params.id, params.deviceId);
      return {};
    }),
  ],
};
