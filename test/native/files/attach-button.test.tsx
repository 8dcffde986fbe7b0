import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { AttachButton } from '@/components/files';
import { recheckRefusedPermissions, requestPermission, usePermissionStore } from '@/lib/permissions';
import { renderScreen } from '../support';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

function setCameraPermission(granted: boolean) {
  const response = { granted } as ImagePicker.PermissionResponse;
  jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(response);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(response);
}

async function chooseSource(name: string) {
  await userEvent.press(screen.getByRole('button', { name: 'Attach files' }));
  await userEvent.press(await screen.findByRole('menuitem', { name }));
}

beforeEach(() => {
  usePermissionStore.setState(usePermissionStore.getInitialState());
  setCameraPermission(false);
});

test('a refused camera leads to the system settings instead of opening', async () => {
  await renderScreen(<AttachButton onPick={jest.fn()} />);

  await chooseSource('Camera');
  await userEvent.press(await screen.findByRole('button', { name: 'Grant in settings' }));

  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a file can be attached while the camera is refused', async () => {
  const asset = {
    name: 'plan.pdf',
    mimeType: 'application/pdf',
    size: 9,
    uri: 'file:///plan.pdf',
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const onPick = jest.fn();
  await requestPermission('camera');
  await renderScreen(<AttachButton onPick={onPick} />);

  await chooseSource('File');

  expect(onPick).toHaveBeenCalledWith([
    { name: 'plan.pdf', mime: 'application/pdf', sizeBytes: 9, uri: asset.uri },
  ]);
});

test('a grant made in the settings ends the refusal', async () => {
  await requestPermission('camera');
  setCameraPermission(true);

  await recheckRefusedPermissions();

  expect(usePermissionStore.getState().refusedNames).toEqual([]);
});
