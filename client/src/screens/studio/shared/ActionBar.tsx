import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from '../../../components/text/ErrorText';

/** A screen's main button with its error: stacked on a phone, and side by side in a wide window. */
export function ActionBar({ errorMessage, children }: { errorMessage?: string | null; children: ReactNode }) {
  return (
    <View className="gap-2 md:flex-row md:items-center md:justify-end md:gap-6">
      {errorMessage ? (
        <View className="shrink">
          <ErrorText message={errorMessage} />
        </View>
      ) : null}
      <View className="md:min-w-[280px]">{children}</View>
    </View>
  );
}
