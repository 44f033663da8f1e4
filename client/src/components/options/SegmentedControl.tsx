import { Pressable, View } from 'react-native';
import { AppText } from '../text/AppText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-xl bg-card p-0.5 ${className}`}
    >
      {options.map((option) => (
        <Pressable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`min-h-[44px] min-w-[44px] grow items-center justify-center rounded-[10px] px-1 active:opacity-70 ${option === value ? 'bg-tint' : 'bg-card'}`}
        >
          <AppText variant="captionStrong">{getOptionLabel(option)}</AppText>
        </Pressable>
      ))}
    </View>
  );
}
