import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/design-system';
import { Swatch } from '../../../components/orders/Swatch';
import { confirmLineSize } from '../../../domain/orders/orderEdits';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
import type { ItemLine, Space } from '../../../domain/records';
import { useOrderEditor } from '../OrderEditorContext';
import { LineMenuButton, LineNote } from './LineHeader';
import { PricedRowView } from './PricedRowView';

interface ItemRowProps {
  space: Space;
  line: ItemLine;
  row: PricedRow;
}

export function ItemRow({ space, line, row }: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly, applyEdit, openSheet } = useOrderEditor();

  return (
    <>
      <View style={styles.row}>
        <View style={styles.item}>
          <PricedRowView
            testID="row-item"
            row={row}
            isSizeEstimated={line.isSizeEstimated}
            leading={<Swatch product={line.product} icon={Package} />}
            onPress={() => openSheet({ name: 'item', space, line })}
          />
        </View>
        <LineMenuButton space={space} line={{ kind: 'item', line }} />
      </View>
      <LineNote note={line.note} />
      {line.isSizeEstimated && !isReadOnly && (
        <Banner
          testID="line-estimated"
          message={t('orders.line.estimatedArea')}
          actions={[
            {
              testID: 'line-confirm-size',
              label: t('orders.line.confirmArea'),
              onPress: () => applyEdit(order => confirmLineSize(order, line)),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1 },
});
