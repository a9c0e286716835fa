import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  SegmentedControl,
  Text,
  type ChoiceOption,
} from '../../../components/design-system';
import { useBackButton } from '../../../hooks/useBackButton';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii, spacing } from '../../../theme/theme';
import { useEditor } from '../context/EditorContext';
import { LayerEditorContext } from '../context/LayerEditorContext';
import { useSheetLayout } from '../context/SheetLayoutContext';
import { SheetActions } from './SheetActions';
import { SheetFrame } from './SheetFrame';
import { SheetScrollView } from './SheetScrollView';

const TAB_WIDTH_PT = 80;
/** From this window width, the title, the tabs and the accessory share one row. */
const SINGLE_ROW_MIN_WIDTH_PT = 1100;

interface ToolSheetProps<Tab extends string> {
  title: string;
  /** A one-line summary, where the header has no tabs beside the title. */
  subtitle?: string;
  /** A tab's test id is `tool-tab-<value>`. */
  tabs?: readonly ChoiceOption<Tab>[];
  activeTab?: Tab;
  onTabChange?: (tab: NoInfer<Tab>) => void;
  /** A row of chips: beside the tabs on a wide tablet, otherwise above `children`. */
  accessory?: ReactNode;
  /** In a card beside `children` on a tablet, otherwise under them. */
  aside?: ReactNode;
  /** By default "Done" deselects the layer. With it, the header has no layer actions. */
  onDone?: () => void;
  children?: ReactNode;
}

/** A tool's sheet. It is not modal: the photo refits above it and stays interactive. */
export function ToolSheet<Tab extends string>({
  title,
  subtitle,
  tabs,
  activeTab,
  onTabChange,
  accessory,
  aside,
  onDone,
  children,
}: ToolSheetProps<Tab>): ReactElement {
  const { t } = useTranslation();
  const { width, isTablet, margin } = useLayout();
  const { isKeyboardOpen } = useSheetLayout();
  const { selectLayer } = useEditor();
  const layer = useContext(LayerEditorContext)?.layer;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const closeSheet = onDone ?? (() => selectLayer(null));
  useBackButton(true, closeSheet);

  const tabControl = tabs && activeTab && (
    <SegmentedControl
      testID="tool-tab"
      options={tabs}
      value={activeTab}
      onChange={tab => {
        setIsCollapsed(false);
        onTabChange?.(tab);
      }}
      style={
        isTablet
          ? { minWidth: tabs.length * TAB_WIDTH_PT }
          : [styles.phoneTabs, { marginHorizontal: margin }]
      }
    />
  );
  const hasTabsInHeader = isTablet && Boolean(tabControl);
  const isAccessoryInHeader =
    hasTabsInHeader && width >= SINGLE_ROW_MIN_WIDTH_PT;

  const header = (
    <View style={[styles.header, { paddingHorizontal: margin }]}>
      <View
        style={[
          styles.title,
          hasTabsInHeader ? styles.shortTitle : styles.fill,
        ]}
      >
        <Text
          testID="tool-sheet-title"
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle && !hasTabsInHeader ? (
          <Text
            testID="tool-sheet-subtitle"
            variant="caption"
            color="textSecondary"
            numberOfLines={tabs ? 1 : 2}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasTabsInHeader && tabControl}
      {isTablet && (
        <View style={styles.accessory}>{isAccessoryInHeader && accessory}</View>
      )}
      <View style={styles.actions}>
        {layer && !onDone && <SheetActions layer={layer} />}
        <Button
          testID="tool-sheet-done"
          size="small"
          label={t('common.done')}
          onPress={closeSheet}
        />
      </View>
    </View>
  );

  return (
    <SheetFrame
      header={header}
      isCollapsed={isCollapsed}
      onCollapsedChange={setIsCollapsed}
    >
      {!isTablet && !isKeyboardOpen && tabControl}
      <SheetScrollView key={activeTab}>
        {!isAccessoryInHeader && accessory}
        <View style={isTablet && styles.columns}>
          <View style={[styles.stack, isTablet && styles.fill]}>
            {children}
          </View>
          {aside ? (
            <View style={isTablet && styles.asideCard}>{aside}</View>
          ) : null}
        </View>
      </SheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.sm + 2,
    pointerEvents: 'box-none',
  },
  title: { pointerEvents: 'none' },
  shortTitle: { flexShrink: 1, maxWidth: 200, marginRight: spacing.xl },
  fill: { flex: 1 },
  accessory: {
    flex: 1,
    marginLeft: spacing.lg,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  phoneTabs: { marginBottom: spacing.sm },
  stack: { gap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  asideCard: {
    width: '36%',
    minWidth: 300,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
