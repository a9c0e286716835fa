import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, Text } from '../../../components/design-system';
import type { SceneStatus } from '../../../components/scene/useSceneTask';
import type { Rectangle } from '../../../domain/geometry';
import { colors, radii, spacing } from '../../../theme/theme';
import { STACKING_ORDER } from '../stackingOrder';

interface CanvasStatusProps {
  status: SceneStatus;
  visibleArea: Rectangle;
  isShowingBefore: boolean;
  isMaskPending: boolean;
  onRetry: () => void;
}

/** Says why the canvas does not show the whole scheme. */
export function CanvasStatus({
  status,
  visibleArea,
  isShowingBefore,
  isMaskPending,
  onRetry,
}: CanvasStatusProps): ReactElement {
  const { t } = useTranslation();
  const { x, y, width, height } = visibleArea;
  return (
    <View style={[styles.container, { left: x, top: y, width, height }]}>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('editor.status.loading')}
          color={colors.editorText}
        />
      )}
      {(status === 'missingPhoto' || status === 'failed') && (
        <View
          testID={`editor-status-${status}`}
          role="status"
          style={styles.card}
        >
          <Icon
            icon={status === 'failed' ? ImageOff : CloudDownload}
            color="editorTextSecondary"
            size={32}
          />
          <Text variant="heading" color="editorText" align="center">
            {t(`editor.status.${status}`)}
          </Text>
          <Text variant="caption" color="editorTextSecondary" align="center">
            {t(`editor.status.${status}Hint`)}
          </Text>
          {status === 'failed' && (
            <Button
              testID="editor-retry"
              variant="surface"
              size="small"
              label={t('common.retry')}
              onPress={onRetry}
            />
          )}
        </View>
      )}
      {(isShowingBefore || status === 'incomplete') && (
        <View testID="editor-canvas-notice" role="status" style={styles.pill}>
          <Text variant="captionMedium" color="editorText" align="center">
            {t(isShowingBefore ? 'editor.before' : 'editor.status.incomplete')}
          </Text>
        </View>
      )}
      {isMaskPending && status === 'ready' && !isShowingBefore && (
        <View testID="editor-mask-progress" role="status" style={styles.pill}>
          <ActivityIndicator aria-hidden color={colors.editorText} />
          <Text variant="captionMedium" color="editorText">
            {t('mask.findingEdges')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    zIndex: STACKING_ORDER.bar,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    maxWidth: 300,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.editorControl,
  },
  pill: {
    position: 'absolute',
    top: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.editorControl,
    pointerEvents: 'none',
  },
});
