import { View } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';

/** A line of status that stays on the screen while it applies. */
export function Notice({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View role="status" className="flex-row items-center gap-3 rounded-xl bg-tint px-3.5 py-2.5">
      <Icon name={icon} size={20} />
      <AppText variant="caption" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
