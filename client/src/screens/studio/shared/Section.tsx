import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';

export function Hint({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="quiet">
      {children}
    </AppText>
  );
}

/** A titled card of fields or controls. */
export function Section({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <View className="gap-2" role="group" aria-label={title}>
      <AppText variant="heading">{title}</AppText>
      <Card className="gap-3 p-3.5">
        {hint ? <Hint>{hint}</Hint> : null}
        {children}
      </Card>
    </View>
  );
}
