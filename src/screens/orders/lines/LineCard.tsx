import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/design-system';
import type { PricedLine } from '../../../domain/pricing/priceOrder';
import type { Space } from '../../../domain/records';
import { spacing } from '../../../theme/theme';
import { useOrderEditor } from '../OrderEditorContext';
import { ChargeRows } from './ChargeRows';
import { ItemRow } from './ItemRow';
import { LineHeader } from './LineHeader';
import { MaterialRow } from './MaterialRow';
import { SizeFields } from './SizeFields';

interface LineProps {
  space: Space;
  pricedLine: PricedLine;
}

export function LineCard(props: LineProps): ReactElement {
  const { summary, scroll } = useOrderEditor();
  const isFirstIncomplete =
    summary.priced.incompleteLines[0] === props.pricedLine;

  return (
    <View
      ref={isFirstIncomplete ? scroll.targetRefs.incompleteLine : undefined}
      collapsable={false}
    >
      <Card testID={`${props.pricedLine.kind}-line`} style={styles.card}>
        <LineContent {...props} />
      </Card>
    </View>
  );
}

function LineContent({ space, pricedLine }: LineProps): ReactElement {
  const { kind, line, rows } = pricedLine;
  switch (kind) {
    case 'curtain':
      return (
        <>
          <LineHeader space={space} line={pricedLine} />
          <SizeFields line={line} />
          {line.parts.map((part, index) => (
            <MaterialRow
              key={part.id}
              row={rows[index]}
              target={{ kind, line, part }}
            />
          ))}
          <ChargeRows line={line} rows={rows.slice(line.parts.length)} />
        </>
      );
    case 'wall':
      return (
        <>
          <LineHeader space={space} line={pricedLine} />
          <SizeFields line={line} />
          <MaterialRow row={rows[0]} target={{ kind, line }} />
        </>
      );
    case 'item':
      return <ItemRow space={space} line={line} row={rows[0]} />;
  }
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
