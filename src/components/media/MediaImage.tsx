import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { MediaKey } from '../../domain/records';
import { useIsUploadPending } from '../../hooks/useIsUploadPending';
import { useMediaFile, type MediaSource } from '../../hooks/useMediaFile';
import type { ImageSize } from '../../services/media/ImageDirectory';
import { colors, spacing } from '../../theme/theme';
import { Icon } from '../design-system';
import { CloudBadge } from './CloudBadge';

// In a narrower image, the full-size badge would cover most of the picture.
const COMPACT_WIDTH_PT = 100;

interface MediaImageProps {
  mediaKey: MediaKey | null | undefined;
  size?: ImageSize;
  source?: MediaSource;
  resizeMode?: 'cover' | 'contain';
  /** What a screen reader announces. Without it the image is decorative. */
  label?: string;
  /** Shows the cloud badge for a pending record too, not only for an image that awaits upload. */
  isPending?: boolean;
  isBadgeHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function MediaImage({
  mediaKey,
  size = 'thumbnail',
  source = 'account',
  resizeMode = 'cover',
  label,
  isPending = false,
  isBadgeHidden = false,
  style,
  testID = 'media-image',
  children,
}: MediaImageProps): ReactElement {
  const { t } = useTranslation();
  const { uri, isStored } = useMediaFile(mediaKey, size, source);
  const isUploadPending = useIsUploadPending(
    source === 'account' ? mediaKey : null,
  );

  return (
    <View testID={testID} style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          accessible={Boolean(label)}
          aria-label={label}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isStored && (
        <View
          testID="media-placeholder"
          accessible
          role="img"
          aria-label={t(mediaKey ? 'media.notDownloaded' : 'media.noImage')}
        >
          <Icon
            icon={mediaKey ? CloudDownload : ImageIcon}
            color="textSecondary"
          />
        </View>
      )}
      {children}
      {(isPending || isUploadPending) && !isBadgeHidden && <BadgeOverlay />}
    </View>
  );
}

function BadgeOverlay(): ReactElement {
  const [isCompact, setIsCompact] = useState(true);
  return (
    <View
      onLayout={event =>
        setIsCompact(event.nativeEvent.layout.width < COMPACT_WIDTH_PT)
      }
      style={[styles.badgeOverlay, isCompact && styles.compactBadgeOverlay]}
    >
      <CloudBadge testID="cloud-badge" isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  badgeOverlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  compactBadgeOverlay: { padding: spacing.xs },
});
