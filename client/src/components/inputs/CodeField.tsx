import { TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '@glowstep/core/contract/auth';
import { AppText } from '../text/AppText';

interface CodeFieldProps {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  /** Called after `onChange` when the input has become a different, complete code. */
  onComplete: (code: string) => void;
}

/** One real input over six drawn boxes, so that paste, autofill and backspace work as the platform's do. */
export function CodeField({ label, value, onChange, onComplete }: CodeFieldProps) {
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    onChange(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== value) onComplete(digits);
  }

  return (
    <View>
      <View className="flex-row gap-2" aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-[60px] flex-1 items-center justify-center rounded-xl bg-card ${index === activeIndex ? 'border-2 border-accent' : 'border border-outline'}`}
          >
            <AppText variant="numeral">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS sends no touches to a view with an opacity of 0.01 or less.
        className="absolute inset-0 text-[1rem] text-transparent opacity-[0.02]"
      />
    </View>
  );
}
