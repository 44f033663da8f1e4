import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  return (
    <Card
      className="w-[92%] max-w-[480px] flex-row overflow-hidden"
      role="alert"
      aria-live="polite"
      aria-hidden={!isVisible}
    >
      <View className={`w-1.5 ${type === 'error' ? 'bg-accent' : 'bg-positive'}`} />
      <AppText variant="captionStrong" className="flex-1 p-4">
        {text1}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + 12} />;
}
