import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  Icon,
  Text,
  Touchable,
} from '../../components/design-system';
import {
  createCurtainLine,
  createWallLine,
} from '../../domain/orders/createLines';
import { insertLine } from '../../domain/orders/orderEdits';
import type { PricedSpace, TaggedLine } from '../../domain/pricing/priceOrder';
import type { Space } from '../../domain/records';
import { useSettings } from '../../hooks/useSettings';
import { sizes, spacing } from '../../theme/theme';
import { LineCard } from './lines/LineCard';
import { useOrderEditor } from './OrderEditorContext';
import { useOrderPricing } from './useOrderPricing';

export function SpaceList(): ReactElement {
  const { t } = useTranslation();
  const { summary, isReadOnly, openSheet } = useOrderEditor();

  return (
    <>
      {summary.priced.spaces.map(pricedSpace => {
        const { space, lines } = pricedSpace;
        return (
          <View key={space.id} testID="order-space" style={styles.space}>
            <SpaceHeader {...pricedSpace} />
            {lines.map(pricedLine => (
              <LineCard
                key={pricedLine.line.id}
                space={space}
                pricedLine={pricedLine}
              />
            ))}
            {lines.length === 0 && !isReadOnly && (
              <Text color="textSecondary">{t('orders.space.empty')}</Text>
            )}
            {!isReadOnly && <AddLineChips space={space} />}
          </View>
        );
      })}
      {!isReadOnly && (
        <Button
          testID="order-add-space"
          variant="secondary"
          size="small"
          icon={Plus}
          label={t('orders.space.addTitle')}
          onPress={() => openSheet({ name: 'spaceName' })}
        />
      )}
    </>
  );
}

function SpaceHeader({ space, lines, amount }: PricedSpace): ReactElement {
  const { t } = useTranslation();
  const { summary, isReadOnly, formatAmount, openSheet } = useOrderEditor();
  const isApproximate = lines.some(line =>
    summary.priced.incompleteLines.includes(line),
  );
  const title = (
    <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
      {space.name}
    </Text>
  );

  return (
    <View style={styles.header}>
      {isReadOnly ? (
        title
      ) : (
        <Touchable
          testID="space-menu-button"
          aria-label={t('orders.space.menu', { name: space.name })}
          style={styles.titleButton}
          onPress={() => openSheet({ name: 'spaceMenu', space })}
        >
          {title}
          <Icon
            icon={ChevronDown}
            color="textSecondary"
            size={sizes.iconSmall}
          />
        </Touchable>
      )}
      {lines.length > 0 && (
        <Text variant="bodyMedium" isNumeric>
          {formatAmount(amount, isApproximate)}
        </Text>
      )}
    </View>
  );
}

function AddLineChips({ space }: { space: Space }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { defaultCharges } = useOrderPricing();
  const { applyEdit, openSheet } = useOrderEditor();

  function addLine(line: TaggedLine): void {
    applyEdit(order => insertLine(order, { spaceId: space.id, line }));
  }

  function addCurtainLine(): void {
    const name = t('orders.line.defaultName.curtain', {
      number: space.curtainLines.length + 1,
    });
    addLine({
      kind: 'curtain',
      line: createCurtainLine(name, { ...settings, charges: defaultCharges }),
    });
  }

  function addWallLine(): void {
    const name = t('orders.line.defaultName.wall', {
      number: space.wallLines.length + 1,
    });
    addLine({ kind: 'wall', line: createWallLine(name) });
  }

  return (
    <View style={styles.chips}>
      <Chip
        testID="space-add-curtain"
        icon={Plus}
        label={t('orders.line.add.curtain')}
        onPress={addCurtainLine}
      />
      <Chip
        testID="space-add-wall"
        icon={Plus}
        label={t('orders.line.add.wall')}
        onPress={addWallLine}
      />
      <Chip
        testID="space-add-item"
        icon={Plus}
        label={t('orders.line.add.item')}
        onPress={() => openSheet({ name: 'item', space })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  space: { gap: spacing.sm },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginBottom: -spacing.xs,
  },
  titleButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
