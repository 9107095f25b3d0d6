import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui/TextField";

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to the string field `name` of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
