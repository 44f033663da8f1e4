import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import { PracticeHeader } from './controls/PracticeHeader';

interface MessagePageProps {
  /** Shown beside the close button. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** An opaque page over the player, whose content scrolls. */
export function MessagePage({ header, footer, children }: MessagePageProps) {
  return (
    <View className="absolute inset-0 bg-page" style={useScreenInsets()}>
      <PracticeHeader>{header}</PracticeHeader>
      <ScrollView contentContainerClassName="grow">{children}</ScrollView>
      {footer}
    </View>
  );
}
