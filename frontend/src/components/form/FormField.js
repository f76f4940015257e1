import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a field, a `TextField` unless `as` names another, to `name` in a `useCheckedForm`. */
export function FormField({ form, name, as: Field = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
