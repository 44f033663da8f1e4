import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

/** A titled card of rows, with a divider between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? <AppText variant="heading">{title}</AppText> : null}
      <Card className="px-3.5">
        {rows.map((row, index) => (
          <View key={row.key} className={`border-line ${index > 0 ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
