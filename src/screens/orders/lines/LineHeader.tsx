import Blinds from 'lucide-react-native/icons/blinds';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Icon,
  IconButton,
  Text,
} from '../../../components/design-system';
import type { TaggedLine } from '../../../domain/pricing/priceOrder';
import type { Space } from '../../../domain/records';
import { sizes, spacing } from '../../../theme/theme';
import { useOrderEditor } from '../OrderEditorContext';
import { EditTarget } from './EditTarget';

export function LineHeader({
  space,
  line: taggedLine,
}: {
  space: Space;
  line: Exclude<TaggedLine, { kind: 'item' }>;
}): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useOrderEditor();
  const { kind, line } = taggedLine;

  return (
    <>
      <View style={styles.header}>
        <EditTarget
          testID="line-title"
          style={styles.titleButton}
          onPress={() => openSheet({ name: 'lineDetails', line })}
        >
          <Icon icon={kind === 'curtain' ? Blinds : PaintRoller} />
          <Text variant="heading" numberOfLines={2} style={styles.title}>
            {line.name}
          </Text>
          {kind === 'curtain' && (
            <Badge label={t(`pricing.style.${line.style}`)} />
          )}
        </EditTarget>
        <LineMenuButton space={space} line={taggedLine} />
      </View>
      <LineNote note={line.note} />
    </>
  );
}

export function LineMenuButton({
  space,
  line,
}: {
  space: Space;
  line: TaggedLine;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isReadOnly, openSheet } = useOrderEditor();
  return isReadOnly ? null : (
    <IconButton
      testID="line-menu-button"
      variant="plain"
      icon={EllipsisVertical}
      label={t('orders.line.menu', { name: line.line.name })}
      style={styles.menuButton}
      onPress={() => openSheet({ name: 'lineMenu', space, line })}
    />
  );
}

export function LineNote({
  note,
}: {
  note?: string | null;
}): ReactElement | null {
  return note ? (
    <Text variant="caption" color="textSecondary">
      {note}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  // The touch targets overlap the card's padding and gaps.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  menuButton: { marginLeft: -spacing.xs, marginRight: -spacing.lg },
  titleButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
