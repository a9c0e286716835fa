export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
}

/** The props of each control that selects one option. An option's test id is `<testID>-<value>`. */
export interface ChoiceProps<Value extends string> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  testID: string;
}
