import type { IconComponent } from './Icon';

/** An action that a component presents as a button or a row. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
  testID: string;
  icon?: IconComponent;
}
