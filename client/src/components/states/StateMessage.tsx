import { View } from 'react-native';
import { Button } from '../buttons/Button';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, error or offline state, with what to do next. */
export function StateMessage({ icon, title, message, action }: StateMessageProps) {
  return (
    <View className="w-full max-w-[420px] grow items-center justify-center gap-2 self-center px-4 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={40} />
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="quiet" className="text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-[160px]" />}
    </View>
  );
}
