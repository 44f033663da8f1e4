import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Dialog } from '../../../components/dialogs/Dialog';
import { StateMessage } from '../../../components/states/StateMessage';
import { useChapterId, useLesson } from '../PracticeContext';

export function PermissionMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['practice', 'common']);
  const { openChapter } = useLesson();
  const chapterId = useChapterId();
  const [areStepsShown, setAreStepsShown] = useState(false);

  function openSettings(): void {
    // A page cannot open its browser's settings, so it says where they are.
    if (Platform.OS === 'web') setAreStepsShown(true);
    else void Linking.openSettings();
  }

  return (
    <View className="grow items-center pb-4">
      <StateMessage
        icon="no-photography"
        title={t('permission.title')}
        message={t('permission.message')}
        action={{ label: t('permission.openSettings'), onPress: openSettings }}
      />
      <Button
        variant="text"
        label={t('permission.keepWatching')}
        onPress={() => openChapter(chapterId, 'watch')}
      />
      {areStepsShown && (
        <Dialog
          title={t('permission.browserTitle')}
          message={t('permission.browserSteps')}
          onDismiss={() => setAreStepsShown(false)}
        >
          <Button label={t('common:actions.retry')} onPress={onRetry} />
          <Button variant="text" label={t('common:actions.cancel')} onPress={() => setAreStepsShown(false)} />
        </Dialog>
      )}
    </View>
  );
}
