import { act } from 'expo-router/testing-library';
import { departmentEndpoints } from '@/contract/departments';
import { createFakeSocket } from '../../fakes/fake-socket';
import { renderScreen, stubEndpoint } from '../support';

test('data that is cached only for offline use is fetched once at start-up', async () => {
  const socket = createFakeSocket();
  const listDepartments = stubEndpoint(departmentEndpoints.listDepartments, () => ({ departments: [] }));
  await renderScreen(<></>, { services: { createSocket: () => ({ ...socket, openConnection: jest.fn() }) } });

  await act(async () => socket.openConnection());
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(listDepartments).toHaveBeenCalledTimes(1);
});
