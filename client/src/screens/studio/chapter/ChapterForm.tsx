import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chapterSchema } from '@glowstep/core/contract/studio';
import type { StudioChapter, StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { formatTimeText } from '@glowstep/core/contract/timeField';
import { getLengthMs } from '@glowstep/core/studio/chapterTimes';
import { Notice } from '../../../components/states/Notice';
import { FormTextField } from '../../../forms/FormTextField';
import { useFormatters } from '../../../locales/useFormatters';
import { useSaveChapter } from '../../../services/studioChanges';
import { BeatSection } from '../forms/BeatSection';
import { getEditedBeatGrid, toBeatCorrection, toBeatValues } from '../forms/beatValues';
import { FormScreen } from '../forms/FormScreen';
import { TimeField } from '../forms/TimeField';
import { useStudioForm } from '../forms/useStudioForm';
import { usePlayback, type PreviewMedia } from '../preview/usePlayback';
import { CHAPTER_LENGTH_SECONDS } from '../shared/chapterLimits';
import { Column, Columns } from '../shared/Columns';
import { EvenRow } from '../shared/EvenRow';
import { Hint, Section } from '../shared/Section';
import { DeleteChapterRow, OrderStepper } from './ChapterActions';
import { ChapterFiles } from './ChapterFiles';
import { ChapterPreview } from './ChapterPreview';

const NEW_CHAPTER_MS = 8000;

function proposeNextChapter({ chapters }: StudioRoutine) {
  const startMs = Math.max(0, ...chapters.map(({ endMs }) => endMs));
  return { title: '', startMs, endMs: startMs + NEW_CHAPTER_MS };
}

/** The finished cut, or else the clip that it will be made from. */
function getPreviewMedia(chapter: StudioChapter): PreviewMedia | null {
  return chapter.media ? { ...chapter.media, durationMs: getLengthMs(chapter) } : chapter.clip;
}

interface ChapterFormProps {
  routine: StudioRoutine;
  /** Undefined for a new chapter. */
  chapterId: string | undefined;
  onAdded: (chapterId: string) => void;
  onClose: () => void;
}

export function ChapterForm({ routine, chapterId, onAdded, onClose }: ChapterFormProps) {
  const { t } = useTranslation('studio');
  const { formatNumber } = useFormatters();
  const chapter = routine.chapters.find(({ id }) => id === chapterId);
  // The form keeps these values when another editor removes the chapter, and saving then adds it again.
  const [initialChapter] = useState(() => chapter ?? proposeNextChapter(routine));
  const [isDeleted, setIsDeleted] = useState(false);
  const saveChapter = useSaveChapter(routine, chapter?.id);
  const media = chapter ? getPreviewMedia(chapter) : null;
  const playback = usePlayback(media);

  const { title, startMs, endMs } = chapter ?? initialChapter;
  const savedValues = {
    title,
    startMs: formatTimeText(startMs),
    endMs: formatTimeText(endMs),
    ...toBeatValues(chapter ?? null, formatNumber),
  };
  const form = useStudioForm({
    savedValues,
    revision: routine.revision,
    schema: chapterSchema,
    mutation: saveChapter,
    toInput: (values) => ({ ...chapterSchema.cast(values), ...toBeatCorrection(values, savedValues) }),
  });

  function handleFinished() {
    const addedChapter = chapter ? undefined : saveChapter.data?.chapters.at(-1);
    if (addedChapter) onAdded(addedChapter.id);
    else onClose();
  }

  return (
    <FormScreen
      title={title || t('chapter.newTitle')}
      saveLabel={chapter ? undefined : t('chapter.create')}
      form={form}
      mutation={saveChapter}
      isFinished={saveChapter.isSuccess || isDeleted}
      onFinished={handleFinished}
    >
      {chapterId && !chapter && !isDeleted ? (
        <Notice icon="info" message={t('chapter.removedNotice')} />
      ) : null}
      <Columns>
        {chapter && (
          <Column>
            <ChapterPreview
              routine={routine}
              chapter={chapter}
              media={media}
              playback={playback}
              beatGrid={getEditedBeatGrid(chapter, form.values)}
            />
          </Column>
        )}
        <Column>
          <Section title={t('chapter.title')}>
            <FormTextField name="title" label={t('chapter.name')} />
            <EvenRow>
              <TimeField name="startMs" label={t('chapter.startMs')} />
              <TimeField name="endMs" label={t('chapter.endMs')} />
            </EvenRow>
            <Hint>{t('chapter.timesHint', CHAPTER_LENGTH_SECONDS)}</Hint>
            {chapter && routine.chapters.length > 1 && <OrderStepper routine={routine} chapter={chapter} />}
          </Section>
          {media && <BeatSection playback={playback} />}
          {!chapter && <Hint>{t(routine.video ? 'chapter.newHintWithVideo' : 'chapter.newHint')}</Hint>}
        </Column>
      </Columns>
      {chapter && <ChapterFiles routine={routine} chapter={chapter} />}
      {chapter && (
        <DeleteChapterRow routine={routine} chapter={chapter} onDeleted={() => setIsDeleted(true)} />
      )}
    </FormScreen>
  );
}
