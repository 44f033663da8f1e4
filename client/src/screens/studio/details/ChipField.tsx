import { useField } from 'formik';
import { View } from 'react-native';
import { Chip } from '../../../components/options/Chip';
import { AppText } from '../../../components/text/AppText';

interface ChipFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
}

/** A single choice, bound to the Formik field `name`. */
export function ChipField<Value extends string>({
  name,
  label,
  options,
  getOptionLabel,
}: ChipFieldProps<Value>) {
  const [{ value }, , { setValue }] = useField<Value>(name);
  return (
    <View className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => void setValue(option)}
          />
        ))}
      </View>
    </View>
  );
}
