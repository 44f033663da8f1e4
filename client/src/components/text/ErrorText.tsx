import { AppText } from './AppText';

/** An error beside its field or button, announced by screen readers. Renders nothing without a message. */
export function ErrorText({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <AppText variant="captionStrong" color="accent" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
