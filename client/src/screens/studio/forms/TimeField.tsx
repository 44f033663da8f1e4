import type { TextFieldProps } from '../../../components/inputs/TextField';
import { FormTextField } from '../../../forms/FormTextField';

/** A time such as "1:08.5". The decimal keypad has no colon, so it is not used. */
export function TimeField(fieldProps: TextFieldProps & { name: string }) {
  return <FormTextField keyboardType="numbers-and-punctuation" autoCorrect={false} {...fieldProps} />;
}
