import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { BackButton } from '../buttons/BackButton';
import { useScreenInsets } from './useScreenInsets';

const MIN_SIDE_BY_SIDE_WIDTH = 720;

interface HeroScreenProps {
  /** Fills the space that it is given. */
  hero: ReactNode;
  /** The share of a phone's height that the hero takes. */
  heroShare: number;
  hasBackButton?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A picture above the content on a phone, and beside it in a wide window. */
export function HeroScreen({ hero, heroShare, hasBackButton, footer, children }: HeroScreenProps) {
  const { width, height } = useWindowDimensions();
  const { paddingTop, ...otherInsets } = useScreenInsets();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 flex-row bg-page" style={otherInsets}>
        {isSideBySide && <View className="flex-1">{hero}</View>}
        <View className="flex-1">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View style={{ height: paddingTop + (isSideBySide ? 0 : height * heroShare) }}>
              {!isSideBySide && hero}
            </View>
            <View
              className={`w-full max-w-[520px] grow gap-4 self-center p-4 ${isSideBySide ? 'justify-center' : ''}`}
            >
              {children}
            </View>
          </ScrollView>
          {footer ? <View className="w-full max-w-[520px] self-center px-4 pb-4 pt-2">{footer}</View> : null}
        </View>
        {/* Keeps the status bar readable over any picture. */}
        <View className="absolute left-0 right-0 top-0 bg-page opacity-70" style={{ height: paddingTop }} />
        {hasBackButton && (
          <View className="absolute" style={{ top: paddingTop + 12, left: otherInsets.paddingLeft + 16 }}>
            <BackButton variant="overlay" />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
