export { AmountField } from './AmountField';
export { DateField } from './DateField';
export { DayGrid } from './DayGrid';
export { FieldFrame, FieldPair } from './FieldFrame';
export { FormField } from './FormField';
export { PickerField, SelectField } from './SelectField';
export { SearchField, TextField } from './TextField';
export { TileField, TileGrid } from './TileField';
