import { create } from 'zustand';
import type { PermissionName } from './permission-names';
import { openSystemSettings, systemPermissions } from './system-permissions';

type PermissionState = {
  refusedNames: PermissionName[];
  /** The permission whose "Grant in settings" dialog is open. */
  promptedName: PermissionName | null;
};

export const usePermissionStore = create<PermissionState>(() => ({ refusedNames: [], promptedName: null }));

function recordResult(name: PermissionName, isGranted: boolean): void {
  usePermissionStore.setState(({ refusedNames }) => {
    const otherNames = refusedNames.filter((refusedName) => refusedName !== name);
    return { refusedNames: isGranted ? otherNames : [...otherNames, name] };
  });
}

export function showPermissionPrompt(name: PermissionName): void {
  usePermissionStore.setState({ promptedName: name });
}

/** Opens the system's settings, or in a browser the dialog that explains where they are. */
export function openPermissionSettings(name: PermissionName): void {
  if (openSystemSettings) void openSystemSettings();
  else showPermissionPrompt(name);
}

export function closePermissionPrompt(): void {
  usePermissionStore.setState({ promptedName: null });
}

/** Resolves with whether `name` is granted, without any prompt. */
export function checkPermission(name: PermissionName): Promise<boolean> {
  return systemPermissions[name].checkAccess();
}

/** Asks the system for `name`. For an action that continues without it and shows a `PermissionNotice`. */
export async function requestPermission(name: PermissionName): Promise<boolean> {
  const isGranted = await systemPermissions[name].requestAccess();
  recordResult(name, isGranted);
  return isGranted;
}

/** Asks the system for `name`, and opens the "Grant in settings" dialog if it is refused. */
export async function ensurePermission(name: PermissionName): Promise<boolean> {
  const isGranted = await requestPermission(name);
  if (!isGranted) showPermissionPrompt(name);
  return isGranted;
}

/** Detects the grants that were made in the system's or the browser's settings. */
export async function recheckRefusedPermissions(): Promise<void> {
  const { refusedNames } = usePermissionStore.getState();
  await Promise.all(refusedNames.map(async (name) => recordResult(name, await checkPermission(name))));
}

export function useIsPermissionRefused(name: PermissionName): boolean {
  return usePermissionStore((state) => state.refusedNames.includes(name));
}
