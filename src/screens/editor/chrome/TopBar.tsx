import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Presentation from 'lucide-react-native/icons/presentation';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Text } from '../../../components/design-system';
import { joinTextParts } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { useRecord } from '../../../hooks/useRecord';
import { colors, spacing } from '../../../theme/theme';
import { useEditor } from '../context/EditorContext';
import type { EditorState } from '../state/editorReducer';
import { TOP_BAR_HEIGHT } from '../useEditorLayout';
import { EstimateSummary, ToOrderButton } from './EstimateControls';
import type { EditorActions } from './useEditorActions';
import type { ViewOptions } from './useViewOptions';
import { ViewButtons } from './ViewButtons';

interface TopBarProps {
  editorState: EditorState;
  actions: EditorActions;
  viewOptions: ViewOptions;
}

export function TopBar({
  editorState,
  actions,
  viewOptions,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, isLandscape, margin } = useLayout();
  const insets = useSafeAreaInsets();
  const { undo, redo } = useEditor();
  const { scheme, mode, undoStack, redoStack } = editorState;
  const hasLayers = scheme.layers.length > 0;
  // While a sheet is open, only a tablet in landscape is wide enough for every action.
  const showsOnlyEstimate =
    mode.type !== 'browse' && !(isTablet && isLandscape);

  return (
    <View
      style={[
        styles.bar,
        {
          height: insets.top + TOP_BAR_HEIGHT,
          paddingTop: insets.top,
          paddingLeft: insets.left + margin,
          paddingRight: (showsOnlyEstimate ? 0 : insets.right) + margin,
        },
      ]}
    >
      <IconButton
        testID="editor-back"
        variant="dark"
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      {isTablet && <SchemeTitle isSaved={actions.isSaved} />}
      <IconButton
        testID="editor-undo"
        variant="dark"
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={undoStack.length === 0}
        onPress={undo}
      />
      <IconButton
        testID="editor-redo"
        variant="dark"
        icon={Redo2}
        label={t('editor.redo')}
        isDisabled={redoStack.length === 0}
        onPress={redo}
      />
      {!isTablet && <View style={styles.spacer} />}
      {showsOnlyEstimate ? (
        <EstimateSummary />
      ) : (
        <>
          {isLandscape && hasLayers && (
            <ViewButtons viewOptions={viewOptions} />
          )}
          {isTablet && hasLayers && (
            <IconButton
              testID="editor-present"
              variant="dark"
              icon={Presentation}
              label={t('editor.present')}
              onPress={actions.openPresentation}
            />
          )}
          <IconButton
            testID="editor-menu"
            variant="dark"
            icon={Ellipsis}
            label={t('common.more')}
            onPress={actions.openMenu}
          />
          <Button
            testID="editor-save"
            variant="surface"
            size="small"
            label={t('common.save')}
            onPress={actions.saveScheme}
          />
          {isLandscape && (
            <ToOrderButton
              isLoading={actions.isOrdering}
              onPress={actions.saveAndOrder}
            />
          )}
        </>
      )}
    </View>
  );
}

function SchemeTitle({ isSaved }: { isSaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useEditor();
  const customer = useRecord('customer', scheme.customerId ?? undefined);
  return (
    <View style={styles.title}>
      <Text
        testID="editor-title"
        role="heading"
        variant="heading"
        color="editorText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {scheme.name}
      </Text>
      <Text
        testID="editor-subtitle"
        variant="caption"
        color="editorTextSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {joinTextParts([
          customer?.data.name,
          t(isSaved ? 'editor.saved' : 'editor.notSaved'),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.editorBackground,
  },
  spacer: { flex: 1 },
  title: { flex: 1, marginHorizontal: spacing.sm },
});
