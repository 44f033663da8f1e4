import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '../../theme/ThemeScope';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { ErrorText } from '../text/ErrorText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the field's purpose is evident. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  className = '',
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = isFocused || error ? 'border-2 border-accent' : 'border border-outline p-px';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View className={`flex-row items-center rounded-xl bg-card ${borderClassName}`}>
        {icon && (
          <View className="pl-3">
            <Icon name={icon} color="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.quiet}
          keyboardAppearance={scheme}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          className="min-h-[44px] min-w-0 flex-1 px-3 py-2 font-regular text-[1rem] web:outline-none"
          style={{ color: palette.ink }}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="quiet">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
