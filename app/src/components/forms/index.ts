export { AttachmentsField } from './AttachmentsField';
export { Checkbox } from './Checkbox';
export { ChoiceField, ChoiceSheet } from './ChoiceField';
export { CommoditiesField, CommodityField } from './CommodityField';
export { DateField, MomentField } from './DateField';
export { Field } from './Field';
export { ConfirmSheet, FormMessage, FormSheet } from './FormSheet';
export {
  NO_PLACE,
  PlaceField,
  placeOfBusiness,
  placeRules,
  StateField,
  toPlace,
  type TypedPlace,
} from './PlaceField';
export { atLeast, chosen, optional, readWith } from './rules';
export { NumberField, RupeesField, StepperField, TextField } from './TextField';
export { type Binding, type Form, useForm } from './useForm';
export { StatementRow } from './StatementRow';
