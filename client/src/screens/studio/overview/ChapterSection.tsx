import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { Hint } from '../shared/Section';
import { useChapterOrder } from '../shared/useChapterOrder';
import { ChapterRow } from './ChapterRow';
import { SortableList } from './SortableList';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-upward', indexOffset: -1 },
  { name: 'moveDown', icon: 'arrow-downward', indexOffset: 1 },
] as const;

export function ChapterSection({ routine }: { routine: StudioRoutine }) {
  const { t } = useTranslation(['studio', 'common']);
  const navigation = useNavigation();
  const { chapters, moveChapter } = useChapterOrder(routine);
  const [hasMoveButtons, setHasMoveButtons] = useState(false);
  const routineId = routine.id;

  function renderMoveButtons(index: number) {
    return MOVES.map(({ name, icon, indexOffset }) => (
      <IconButton
        key={name}
        icon={icon}
        label={t(`chapters.${name}`, { title: chapters[index].title })}
        isDisabled={!chapters[index + indexOffset]}
        onPress={() => moveChapter(index, index + indexOffset)}
      />
    ));
  }

  return (
    <View className="gap-2" role="group" aria-label={t('chapters.title')}>
      <AppText variant="heading">{t('chapters.title')}</AppText>
      {chapters.length === 0 ? (
        <Card className="mb-1 p-3.5">
          <Hint>{t(routine.video ? 'chapters.emptyWithVideo' : 'chapters.empty')}</Hint>
        </Card>
      ) : (
        <Card className="z-10 mb-1">
          <SortableList
            items={chapters}
            onMove={moveChapter}
            renderItem={(chapter, index, dragHandle) => (
              <View className={`ml-3.5 flex-row items-center border-line ${index > 0 ? 'border-t' : ''}`}>
                <View className="flex-1 pr-1">
                  <ChapterRow
                    routine={routine}
                    chapter={{ ...chapter, order: index + 1 }}
                    onPress={() => navigation.navigate('StudioChapter', { routineId, chapterId: chapter.id })}
                  />
                </View>
                {chapters.length > 1 && (hasMoveButtons ? renderMoveButtons(index) : dragHandle)}
              </View>
            )}
          />
          {chapters.length > 1 && (
            <View className="border-t border-line">
              <Button
                variant="text"
                icon={hasMoveButtons ? 'check' : 'swap-vert'}
                label={t(hasMoveButtons ? 'common:actions.done' : 'chapters.reorder')}
                onPress={() => setHasMoveButtons(!hasMoveButtons)}
              />
            </View>
          )}
        </Card>
      )}
      <RowGroup>
        {routine.video && (
          <Row
            icon="content-cut"
            label={t('chapters.openTimeline')}
            detail={t('chapters.openTimelineHint')}
            onPress={() => navigation.navigate('StudioTimeline', { routineId })}
          />
        )}
        <Row
          icon="add"
          label={t('chapters.add')}
          onPress={() => navigation.navigate('StudioChapter', { routineId })}
        />
      </RowGroup>
    </View>
  );
}
