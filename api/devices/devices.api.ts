import { callEndpoint } from '@/api/http';
import { type Device, deviceEndpoints } from '@/contract/devices';

export async function listDevices(memberId: string): Promise<Device[]> {
  const { devices } = await callEndpoint(deviceEndpoints.listDevices, { params: { id: memberId } });
  return devices;
}

export async function signOutDevice(memberId: string, deviceId: string): Promise<void> {
  await callEndpoint(deviceEndpoints.signOutDevice, { params: { id: memberId, deviceId } });
}
