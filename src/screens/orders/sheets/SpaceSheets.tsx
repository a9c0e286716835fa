import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ActionSheet } from '../../../components/design-system';
import { FormSheet, FormTextField } from '../../../components/forms';
import { createSpace } from '../../../domain/orders/createOrder';
import {
  insertSpace,
  removeSpace,
  renameSpace,
} from '../../../domain/orders/orderEdits';
import { NAME_SCHEMA } from '../../../domain/validation';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { useUndoableRemoval } from '../useUndoableRemoval';

const SPACE_SCHEMA = object({ name: NAME_SCHEMA });

export function SpaceMenuSheet({
  space,
  visibility,
}: OrderSheetProps<'spaceMenu'>): ReactElement {
  const { t } = useTranslation();
  const { summary, openSheet } = useOrderEditor();
  const removeWithUndo = useUndoableRemoval();
  const index = summary.data.spaces.findIndex(({ id }) => id === space.id);

  return (
    <ActionSheet
      {...visibility}
      testID="space-menu"
      title={space.name}
      actions={[
        {
          testID: 'space-rename',
          icon: Pencil,
          label: t('common.rename'),
          onPress: () => openSheet({ name: 'spaceName', space }),
        },
        {
          testID: 'space-remove',
          icon: Trash,
          label: t('orders.space.remove'),
          isDestructive: true,
          onPress: () =>
            removeWithUndo({
              name: space.name,
              remove: order => removeSpace(order, space.id),
              restore: order => insertSpace(order, space, index),
            }),
        },
      ]}
    />
  );
}

/** Renames `space`, or adds a space when there is none. */
export function SpaceNameSheet({
  space,
  visibility,
}: OrderSheetProps<'spaceName'>): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useOrderEditor();

  function saveName(values: { name: string }): Promise<boolean> {
    const name = values.name.trim();
    return applyEdit(order =>
      space
        ? renameSpace(order, space.id, name)
        : insertSpace(order, createSpace(name)),
    );
  }

  return (
    <FormSheet
      {...visibility}
      testID="space-sheet"
      title={t(space ? 'orders.space.renameTitle' : 'orders.space.addTitle')}
      schema={SPACE_SCHEMA}
      initialValues={{ name: space?.name ?? '' }}
      onSave={saveName}
    >
      <FormTextField
        testID="space-name"
        name="name"
        label={t('common.name')}
        placeholder={t('orders.space.placeholder')}
      />
    </FormSheet>
  );
}
