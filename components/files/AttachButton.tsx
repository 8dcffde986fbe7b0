import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconName, type MenuAction, MenuButton, useIsDesktop } from '@/components/ui';
import type { LocalFile } from '@/api/files/local-file';
import { pickAudioFiles, pickDocuments, pickFromCamera, pickFromGallery } from '@/lib/files/pick-files';
import { type PermissionName, usePermissionStore } from '@/lib/permissions';
import { type PickFiles, runPicker } from './run-picker';

type AttachmentSource = {
  name: 'camera' | 'gallery' | 'audio' | 'document';
  icon: IconName;
  permission?: PermissionName;
  pickFiles: PickFiles;
};

const pickAnyFiles: PickFiles = () => pickDocuments({ isMultiple: true });
const pickMedia: PickFiles = () => pickFromGallery({ isMultiple: true, includesVideos: true });

const SOURCES: AttachmentSource[] = [
  { name: 'camera', icon: 'camera-outline', permission: 'camera', pickFiles: pickFromCamera },
  { name: 'gallery', icon: 'images-outline', permission: 'photos', pickFiles: pickMedia },
  { name: 'audio', icon: 'musical-notes-outline', permission: 'audio', pickFiles: pickAudioFiles },
  { name: 'document', icon: 'document-outline', pickFiles: pickAnyFiles },
];

export interface AttachButtonProps {
  onPick: (files: LocalFile[]) => void;
  icon?: IconName;
  disabled?: boolean;
}

/** Opens the file dialog on PC, and a menu of camera, gallery, audio and files on a phone. */
export function AttachButton({ onPick, icon = 'add', disabled }: AttachButtonProps): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const refusedNames = usePermissionStore((state) => state.refusedNames);

  async function handlePick(pickFiles: PickFiles): Promise<void> {
    const files = await runPicker(pickFiles);
    if (files.length > 0) onPick(files);
  }

  function createAction({ name, icon: sourceIcon, permission, pickFiles }: AttachmentSource): MenuAction {
    const isRefused = permission !== undefined && refusedNames.includes(permission);
    const label = t(`files.source_${name}`);
    return {
      label: isRefused ? `${label} · ${t('common.grantInSettings')}` : label,
      icon: isRefused ? 'lock-closed-outline' : sourceIcon,
      onPress: () => void handlePick(pickFiles),
    };
  }

  const buttonProps = { icon, label: t('files.attach'), disabled };
  if (isDesktop) return <IconButton {...buttonProps} onPress={() => handlePick(pickAnyFiles)} />;
  return <MenuButton {...buttonProps} actions={SOURCES.map(createAction)} />;
}
