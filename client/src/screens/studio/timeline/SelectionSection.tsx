import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTimeText } from '@glowstep/core/contract/timeField';
import { EDGES, joinWithNext } from '@glowstep/core/studio/editTimeline';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../forms/FormTextField';
import { usePlaybackValue } from '../preview/usePlayback';
import { CHAPTER_LENGTH_SECONDS } from '../shared/chapterLimits';
import { EvenRow } from '../shared/EvenRow';
import { Hint, Section } from '../shared/Section';
import { Stepper } from '../shared/Stepper';
import type { TimelineEditor } from './useTimelineEditor';

function NewChapterButton({ editor }: { editor: TimelineEditor }) {
  const { t } = useTranslation('studio');
  const { playback, findNewChapterRange, addChapter } = editor;
  const hasRoom = usePlaybackValue(playback, ({ positionMs }) => findNewChapterRange(positionMs) !== null);

  function addChapterAtPlayhead() {
    const range = findNewChapterRange(playback.getState().positionMs);
    if (range) addChapter(range);
  }

  return (
    <Button
      variant="secondary"
      icon="content-cut"
      label={t('timeline.addHere')}
      isDisabled={!hasRoom}
      onPress={addChapterAtPlayhead}
    />
  );
}

/** The selected chapter's title and edges, and the edits that change how many chapters there are. */
export function SelectionSection({ editor }: { editor: TimelineEditor }) {
  const { t } = useTranslation('studio');
  const { chapters, selectedChapter: chapter, setChapters } = editor;
  if (!chapter) {
    return (
      <Section title={t('chapters.title')} hint={t('timeline.empty')}>
        <NewChapterButton editor={editor} />
      </Section>
    );
  }

  const joinedChapters = joinWithNext(chapters, chapter);
  return (
    <Section
      title={t('timeline.selection', { number: chapters.indexOf(chapter) + 1, total: chapters.length })}
    >
      <FormTextField name={editor.getTitleField(chapter)} label={t('chapter.name')} />
      <EvenRow minWidth={155}>
        {EDGES.map((edge) => (
          <Stepper
            key={edge}
            label={t(`chapter.${edge}`)}
            value={formatTimeText(Math.round(chapter[edge] / 100) * 100)}
            onStep={(direction) => editor.stepEdge(chapter, edge, direction)}
          />
        ))}
      </EvenRow>
      <Hint>{t('timeline.hint', CHAPTER_LENGTH_SECONDS)}</Hint>
      <NewChapterButton editor={editor} />
      <View className="flex-row flex-wrap justify-around">
        {joinedChapters && (
          <Button
            variant="text"
            icon="merge"
            label={t('timeline.join')}
            onPress={() => setChapters(joinedChapters)}
            className="shrink"
          />
        )}
        <Button
          variant="text"
          icon="delete"
          label={t('timeline.remove')}
          onPress={() => setChapters(chapters.filter((other) => other !== chapter))}
        />
      </View>
    </Section>
  );
}
