import type { ReactNode } from "react";
import {
  type Control,
  Controller,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface Props<Values extends FieldValues> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "errorMessage"
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a form. It takes the focus when it is the first invalid field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: Props<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          errorMessage={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
