import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Zoomable } from '@/components/gestures';
import { IconTile, Panel, Text } from '@/components/ui';
import { useDisplayName } from '@/lib/hooks/query/members';
import { radii, spacing } from '@/theme';
import type { Tile } from '../tiles';
import { TileCaption } from './TileCaption';
import { VideoView } from './VideoView';

/** The presenter gets a notice in place of a preview, which would show itself recursively. */
export function ScreenStage({ presenter }: { presenter: Tile }): ReactNode {
  const { t } = useTranslation();
  const label = t('calls.screenOf', { name: useDisplayName(presenter.memberId) });

  if (presenter.isLocal) {
    return (
      <Panel radius={radii.bubble} style={styles.notice}>
        <IconTile icon="desktop-outline" size={64} />
        <Text variant="heading" align="center">
          {t('calls.youAreSharing')}
        </Text>
      </Panel>
    );
  }
  return (
    <Panel role="group" aria-label={label} radius={radii.bubble} padding={0} style={styles.stage}>
      {presenter.tracks.screen && (
        <Zoomable>
          <VideoView track={presenter.tracks.screen} fit="contain" />
        </Zoomable>
      )}
      <TileCaption text={label} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  stage: { flex: 1, overflow: 'hidden' },
});
