import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  type SheetAction,
} from '../../../components/design-system';
import { createCurtainPart } from '../../../domain/orders/createLines';

import { listAddableRoles } from '../../../domain/orders/materials';
import {
  duplicateLine,
  insertLine,
  removeLine,
} from '../../../domain/orders/orderEdits';
import { listLines } from '../../../domain/pricing/priceOrder';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { useUndoableRemoval } from '../useUndoableRemoval';

export function LineMenuSheet({
  space,
  line: taggedLine,
  visibility,
}: OrderSheetProps<'lineMenu'>): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, openSheet } = useOrderEditor();
  const removeWithUndo = useUndoableRemoval();
  const { kind, line } = taggedLine;
  const index = listLines(space).findIndex(other => other.line.id === line.id);

  const addPartActions: SheetAction[] =
    kind === 'curtain'
      ? listAddableRoles(line).map(role => ({
          testID: `line-add-${role}`,
          icon: Plus,
          label: t(`orders.line.addPart.${role}`),
          onPress: () =>
            openSheet({
              name: 'materialPicker',
              target: { kind, line, part: createCurtainPart(role) },
            }),
        }))
      : [];

  return (
    <ActionSheet
      {...visibility}
      testID="line-menu"
      title={line.name}
      actions={[
        {
          testID: 'line-edit',
          icon: Pencil,
          label: t(`orders.line.details.${kind}`),
          onPress: () =>
            openSheet(
              kind === 'item'
                ? { name: 'item', space, line }
                : { name: 'lineDetails', line },
            ),
        },
        ...addPartActions,
        {
          testID: 'line-duplicate',
          icon: Copy,
          label: t('common.duplicate'),
          onPress: () =>
            applyEdit(
              order =>
                insertLine(order, {
                  spaceId: space.id,
                  line: duplicateLine(taggedLine),
                  index: index + 1,
                }),
              t('orders.line.duplicated'),
            ),
        },
        {
          testID: 'line-remove',
          icon: Trash,
          label: t('orders.line.remove'),
          isDestructive: true,
          onPress: () =>
            removeWithUndo({
              name: line.name,
              remove: order => removeLine(order, line.id),
              restore: order =>
                insertLine(order, {
                  spaceId: space.id,
                  line: taggedLine,
                  index,
                }),
            }),
        },
      ]}
    />
  );
}
