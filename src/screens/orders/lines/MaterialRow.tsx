import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Swatch } from '../../../components/orders/Swatch';
import { useOrderEditor } from '../OrderEditorContext';
import { MaterialNotice, type MaterialProps } from './MaterialNotice';
import { PricedRowView } from './PricedRowView';

export function MaterialRow({ row, target }: MaterialProps): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly, openSheet } = useOrderEditor();
  const choicePrompt = t(
    target.kind === 'curtain'
      ? 'orders.row.chooseFabric'
      : 'orders.row.chooseWallProduct',
  );

  return (
    <>
      <PricedRowView
        testID={`row-${row.role}`}
        row={row}
        isSizeEstimated={target.line.isSizeEstimated}
        leading={
          <Swatch
            product={row.product}
            icon={row.product ? SwatchBook : Plus}
          />
        }
        prompt={row.product || isReadOnly ? undefined : choicePrompt}
        onPress={() =>
          openSheet(
            row.product
              ? { name: 'material', target, row }
              : { name: 'materialPicker', target },
          )
        }
      />
      {!isReadOnly && <MaterialNotice row={row} target={target} />}
    </>
  );
}
