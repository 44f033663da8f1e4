import { Pressable } from 'react-native';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-[44px] flex-row items-center gap-1 rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-tint bg-tint' : 'border-line bg-card'}`}
    >
      {isSelected && <Icon name="check" size={18} />}
      <AppText variant="captionStrong">{label}</AppText>
    </Pressable>
  );
}
