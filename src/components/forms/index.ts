export {
  FormChipField,
  FormDateField,
  FormDecimalField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from './FormFields';
export { FormScreen } from './FormScreen';
export { FormSheet } from './FormSheet';
export { useFormValidator } from './useFormValidator';
