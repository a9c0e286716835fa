import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LabeledAction } from './labeledAction';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetContainerProps } from './SheetContainer';

export interface SheetAction extends LabeledAction {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isHidden?: boolean;
}

interface ActionSheetProps extends Omit<SheetContainerProps, 'children'> {
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter(action => !action.isHidden)
          .map(action => (
            <ListRow
              key={action.testID}
              testID={action.testID}
              icon={action.icon}
              title={action.label}
              subtitle={action.description}
              isDestructive={action.isDestructive}
              isDisabled={action.isDisabled}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
