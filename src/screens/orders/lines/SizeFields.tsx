import Big from 'big.js';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, LiveDecimalField } from '../../../components/design-system';
import { countFractionDigits } from '../../../domain/decimal';
import { confirmLineSize, updateLine } from '../../../domain/orders/orderEdits';
import type {
  CurtainLine,
  DecimalString,
  WallLine,
} from '../../../domain/records';
import { FULLNESS_RULE, SIZE_RULE } from '../../../domain/validation';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';
import { useOrderEditor } from '../OrderEditorContext';

type SizeField = 'widthM' | 'dropM' | 'wallWidthM' | 'wallHeightM';

function listSizes(
  line: CurtainLine | WallLine,
): { field: SizeField; sizeM?: DecimalString | null }[] {
  return 'parts' in line
    ? [
        { field: 'widthM', sizeM: line.widthM },
        { field: 'dropM', sizeM: line.dropM },
      ]
    : [
        { field: 'wallWidthM', sizeM: line.wallWidthM },
        { field: 'wallHeightM', sizeM: line.wallHeightM },
      ];
}

function padToCentimetres(sizeM: DecimalString): DecimalString {
  return Big(sizeM).toFixed(Math.max(2, countFractionDigits(sizeM)));
}

/** A blind and its lining are flat, so only a sheer or valance with it uses the line's fullness. */
function hasGatheredPart({ style, parts }: CurtainLine): boolean {
  return (
    style !== 'roman' ||
    parts.some(({ role }) => role === 'sheer' || role === 'valance')
  );
}

/** A line's sizes. Amounts follow each keystroke, and leaving a field saves it. */
export function SizeFields({
  line,
}: {
  line: CurtainLine | WallLine;
}): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { isReadOnly, applyEdit, previewEdit, commitPreview } =
    useOrderEditor();
  const committedFieldsRef = useRef(new Set<SizeField>());
  const sizes = listSizes(line);
  const fieldProps = {
    readOnly: isReadOnly,
    style: !hasLargeText && styles.field,
    onReject: () => previewEdit(null),
  };

  function previewSize(field: SizeField, sizeM: DecimalString | null): void {
    const hasTypedAllSizes = sizes.every(
      size =>
        size.field === field || committedFieldsRef.current.has(size.field),
    );
    previewEdit(order =>
      updateLine(order, line, current => ({
        [field]: sizeM,
        isSizeEdited: true,
        isSizeEstimated: current.isSizeEstimated && !hasTypedAllSizes,
      })),
    );
  }

  function commitSize(field: SizeField): void {
    committedFieldsRef.current.add(field);
    commitPreview();
  }

  return (
    <>
      <View style={[styles.fields, !hasLargeText && styles.row]}>
        {sizes.map(({ field, sizeM }, index) => (
          <LiveDecimalField
            {...fieldProps}
            key={field}
            testID={index === 0 ? 'line-width' : 'line-height'}
            label={t(`orders.line.size.${field}`)}
            suffix={t('orders.metresSuffix')}
            rule={SIZE_RULE}
            value={sizeM && padToCentimetres(sizeM)}
            onChange={value => previewSize(field, value)}
            onCommit={() => commitSize(field)}
          />
        ))}
        {'parts' in line && hasGatheredPart(line) && (
          <LiveDecimalField
            {...fieldProps}
            testID="line-fullness"
            label={t('orders.line.fullness')}
            suffix={t('orders.fullnessSuffix')}
            rule={FULLNESS_RULE}
            value={line.fullness}
            onCommit={commitPreview}
            onChange={fullness =>
              fullness &&
              previewEdit(order =>
                updateLine(order, line, () => ({ fullness })),
              )
            }
          />
        )}
      </View>
      {line.isSizeEstimated && !isReadOnly && (
        <Banner
          testID="line-estimated"
          message={t('orders.line.estimatedSize')}
          actions={[
            {
              testID: 'line-confirm-size',
              label: t('orders.line.confirmSize'),
              onPress: () => applyEdit(order => confirmLineSize(order, line)),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
