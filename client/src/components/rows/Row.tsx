import type { ReactNode } from 'react';
import { Pressable, View, type Role } from 'react-native';
import type { ColorName } from '../../theme/ThemeScope';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  iconColor?: ColorName;
  /** Defaults to a chevron on a row that can be pressed; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: Role;
  isChecked?: boolean;
}

const LAYOUT_CLASS_NAME = 'min-h-[56px] flex-row items-center gap-3.5 py-2';

export function Row({
  label,
  detail,
  icon,
  color = 'ink',
  iconColor = color,
  trailing,
  onPress,
  role = 'button',
  isChecked,
}: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View className="flex-1">
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="quiet">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress) return <View className={LAYOUT_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`${LAYOUT_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
