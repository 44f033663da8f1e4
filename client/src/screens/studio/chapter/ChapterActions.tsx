import { useTranslation } from 'react-i18next';
import type { StudioChapter, StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useDeleteChapter } from '../../../services/studioChanges';
import { ConfirmedAction } from '../shared/ConfirmedAction';
import { Stepper } from '../shared/Stepper';
import { useChapterOrder } from '../shared/useChapterOrder';

interface ChapterProps {
  routine: StudioRoutine;
  chapter: StudioChapter;
}

export function OrderStepper({ routine, chapter }: ChapterProps) {
  const { t } = useTranslation('studio');
  const { chapters, moveChapter } = useChapterOrder(routine);
  const index = chapters.findIndex(({ id }) => id === chapter.id);
  return (
    <Stepper
      label={t('chapter.order')}
      value={t('chapter.position', { number: index + 1, total: chapters.length })}
      onStep={(direction) => moveChapter(index, index + direction)}
    />
  );
}

export function DeleteChapterRow({ routine, chapter, onDeleted }: ChapterProps & { onDeleted: () => void }) {
  const deleteChapter = useDeleteChapter(routine, chapter.id);
  return (
    <RowGroup>
      <ConfirmedAction
        action="deleteChapter"
        title={chapter.title}
        mutation={deleteChapter}
        onDone={onDeleted}
      >
        {(control) => <Row icon="delete" color="accent" trailing={null} {...control} />}
      </ConfirmedAction>
    </RowGroup>
  );
}
