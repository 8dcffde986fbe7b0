import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { LocalFile } from '@/api/files/local-file';

export interface FileDropZoneProps {
  /** Without it, the zone accepts nothing. */
  onFiles?: (files: LocalFile[]) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dropping and pasting files are browser features, so on a phone the zone is only a container. */
export function FileDropZone({ style, children }: FileDropZoneProps): ReactNode {
  return <View style={style}>{children}</View>;
}
