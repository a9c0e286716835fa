import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/design-system';
import { useBackButton } from '../../../hooks/useBackButton';
import { useLayout } from '../../../hooks/useLayout';
import { sizes, spacing } from '../../../theme/theme';
import { LayersPanel } from '../layers/LayersPanel';
import { STACKING_ORDER } from '../stackingOrder';
import { getSelectedLayer, type EditorState } from '../state/editorReducer';
import { useIsLayersPanelDocked, type EditorLayout } from '../useEditorLayout';
import { ToOrderButton } from './EstimateControls';
import { ToolBar } from './ToolBar';
import { TopBar } from './TopBar';
import type { EditorActions } from './useEditorActions';
import type { ViewOptions } from './useViewOptions';
import { ViewButtons } from './ViewButtons';

interface EditorChromeProps {
  editorState: EditorState;
  layout: EditorLayout;
  actions: EditorActions;
  viewOptions: ViewOptions;
}

/** The bars and panels around the photo. Touches between them reach the photo. */
export function EditorChrome({
  editorState,
  layout,
  actions,
  viewOptions,
}: EditorChromeProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, margin } = useLayout();
  const insets = useSafeAreaInsets();
  const isPanelDocked = useIsLayersPanelDocked();
  const { toolBarPlacement, sheetInsets, setBottomBarHeight } = layout;
  useBackButton(
    viewOptions.isLayersPanelOpen && !isPanelDocked,
    viewOptions.toggleLayersPanel,
  );

  return (
    <View style={[styles.chrome, sheetInsets]}>
      <TopBar
        editorState={editorState}
        actions={actions}
        viewOptions={viewOptions}
      />
      <View
        style={[
          styles.sides,
          {
            paddingLeft: insets.left + margin,
            paddingRight: insets.right + margin,
          },
        ]}
      >
        {toolBarPlacement === 'rail' && (
          <View style={styles.topColumn}>
            <ToolBar placement="rail" />
          </View>
        )}
        {viewOptions.isLayersPanelOpen && (
          <View style={isLandscape ? styles.topColumn : styles.bottomColumn}>
            <LayersPanel selectedLayerId={getSelectedLayer(editorState)?.id} />
          </View>
        )}
      </View>
      {toolBarPlacement === 'bottom' && (
        <View
          style={styles.bottomBar}
          onLayout={event =>
            setBottomBarHeight(event.nativeEvent.layout.height)
          }
        >
          <View style={[styles.actionRow, { marginHorizontal: margin }]}>
            {editorState.scheme.layers.length === 0 ? (
              <Text
                variant="label"
                color="editorTextSecondary"
                align="center"
                style={styles.fill}
              >
                {t('editor.emptyHint')}
              </Text>
            ) : (
              <>
                <ViewButtons viewOptions={viewOptions} />
                <View style={styles.fill} />
                <ToOrderButton
                  isLoading={actions.isOrdering}
                  onPress={actions.saveAndOrder}
                />
              </>
            )}
          </View>
          <ToolBar placement="bottom" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chrome: {
    position: 'absolute',
    zIndex: STACKING_ORDER.bar,
    left: 0,
    top: 0,
    pointerEvents: 'box-none',
  },
  sides: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topColumn: { paddingBottom: spacing.md, pointerEvents: 'box-none' },
  bottomColumn: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  bottomBar: { pointerEvents: 'box-none' },
  actionRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  fill: { flex: 1 },
});
