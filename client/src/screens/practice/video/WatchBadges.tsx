import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Dialog } from '../../../components/dialogs/Dialog';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { ChapterList } from '../controls/ChapterList';
import { useChapterId, useLesson } from '../PracticeContext';
import { useCount } from './useCount';

function ChapterPicker() {
  const { t } = useTranslation(['practice', 'common']);
  const { routine } = useLesson();
  const chapterId = useChapterId();
  const [isOpen, setIsOpen] = useState(false);
  const position = { number: routine.chapterIds.indexOf(chapterId) + 1, total: routine.chapters.length };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('chapterPosition', position)}
        onPress={() => setIsOpen(true)}
        className="h-11 justify-center active:opacity-60"
      >
        <View className="h-9 flex-row items-center rounded-full bg-badge pl-3.5 pr-1.5">
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
            {position.number}/{position.total}
          </AppText>
          <Icon name="arrow-drop-down" />
        </View>
      </Pressable>
      {isOpen && (
        <Dialog title={routine.title} onDismiss={() => setIsOpen(false)}>
          <ChapterList onChoose={() => setIsOpen(false)} />
          <Button variant="text" label={t('common:actions.cancel')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

function CountBadge() {
  return (
    <View className="h-10 w-12 items-center justify-center rounded-full bg-badge" aria-hidden>
      <AppText
        testID="count"
        variant="label"
        style={{ fontSize: 24, lineHeight: 30 }}
        allowFontScaling={false}
      >
        {useCount()}
      </AppText>
    </View>
  );
}

export function WatchBadges() {
  return (
    <View className="absolute inset-x-2 top-1.5 flex-row items-center justify-between">
      <ChapterPicker />
      <CountBadge />
    </View>
  );
}
