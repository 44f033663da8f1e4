import { useField } from 'formik';
import { TextField, type TextFieldProps } from '../components/inputs/TextField';

/** A text field bound to the Formik field `name`. Numbers stay text until the schema casts them. */
export function FormTextField({ name, ...fieldProps }: TextFieldProps & { name: string }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      error={touched ? error : undefined}
    />
  );
}
