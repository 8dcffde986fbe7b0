import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/members/MemberAvatar';
import { Icon, Panel, Text } from '@/components/ui';
import { useDisplayName } from '@/lib/hooks/query/members';
import { radii, spacing, useTheme } from '@/theme';
import { clamp } from '@/tree-shaken/es-toolkit';
import type { Size } from '../tile-layout';
import type { Tile } from '../tiles';
import { TileCaption } from './TileCaption';
import { VideoView } from './VideoView';

interface ParticipantTileProps {
  tile: Tile;
  size: Size;
  isSpeaking: boolean;
}

export function ParticipantTile({ tile, size, isSpeaking }: ParticipantTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const memberName = useDisplayName(tile.memberId);
  const name = tile.isLocal ? t('calls.you') : memberName;
  const showsSpeech = isSpeaking && !tile.isMuted;

  return (
    <Panel role="group" aria-label={name} radius={radii.bubble} padding={0} style={[styles.tile, size]}>
      {tile.isCameraOn && tile.tracks.camera ? (
        <VideoView track={tile.tracks.camera} fit="cover" isMirrored={tile.isMirrored} />
      ) : (
        <View style={styles.placeholder}>
          <MemberAvatar memberId={tile.memberId} size={clamp(Math.round(size.height * 0.35), 36, 112)} />
          {tile.status !== 'connected' && (
            <Text
              variant="caption"
              color={tile.status === 'failed' ? 'dangerText' : 'mutedText'}
              numberOfLines={1}
            >
              {t(`calls.${tile.status}`)}
            </Text>
          )}
        </View>
      )}
      <TileCaption text={name}>
        {tile.isMuted && <Icon name="mic-off" size={14} color="onAccent" label={t('calls.muted')} />}
        {showsSpeech && <Icon name="volume-high" size={14} color="success" label={t('calls.speaking')} />}
      </TileCaption>
      {showsSpeech && <View style={[styles.speakerOutline, { borderColor: colors.success }]} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xl,
  },
  speakerOutline: { ...StyleSheet.absoluteFillObject, borderWidth: 3, borderRadius: radii.bubble - 1 },
});
