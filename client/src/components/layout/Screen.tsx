import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { BackButton } from '../buttons/BackButton';
import { AppText } from '../text/AppText';
import { useScreenInsets } from './useScreenInsets';

export const CONTENT_WIDTH = { narrow: 640, wide: 1120 };

interface ScreenProps {
  title: string;
  /** A pushed screen has a back button and a smaller title. */
  hasBackButton?: boolean;
  headerAction?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof CONTENT_WIDTH;
  /** Set to false when the content is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  hasBackButton,
  headerAction,
  footer,
  width = 'narrow',
  isScrollable = true,
  children,
}: ScreenProps) {
  const insets = useScreenInsets();
  const columnStyle = { width: '100%', maxWidth: CONTENT_WIDTH[width], alignSelf: 'center' } as const;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 bg-page" style={insets}>
        <View
          className={`flex-row items-center gap-1 pb-2 pr-4 ${hasBackButton ? 'pl-1.5 pt-2' : 'pl-4 pt-6'}`}
          style={columnStyle}
        >
          {hasBackButton && <BackButton />}
          <AppText
            variant={hasBackButton ? 'heading' : 'title'}
            aria-level={1}
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </AppText>
          {headerAction}
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow" tabIndex={0}>
            <View className="grow gap-6 px-4 pb-6 pt-2" style={columnStyle}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1" style={columnStyle}>
            {children}
          </View>
        )}
        {footer ? (
          <View className="gap-2 px-4 pb-4 pt-2" style={columnStyle}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
