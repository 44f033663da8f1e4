import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { ThemeScope } from '../../theme/ThemeScope';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

export interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's Back and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="bg-scrim"
            contentContainerClassName="grow items-center justify-center px-4 py-14"
          >
            <Card className="w-full max-w-[420px] gap-3 p-5">
              <AppText variant="heading">{title}</AppText>
              {message ? (
                <AppText color="quiet" className="mb-1">
                  {message}
                </AppText>
              ) : null}
              {children}
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
