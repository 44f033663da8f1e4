import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useDeleteRoutine, useUnpublishRoutine } from '../../../services/studioChanges';
import { ConfirmedAction } from '../shared/ConfirmedAction';

/** Unpublish for a published routine, and Delete for one that learners have never seen. */
export function RemovalSection({ routine, onDeleted }: { routine: StudioRoutine; onDeleted: () => void }) {
  const unpublishRoutine = useUnpublishRoutine(routine);
  const deleteRoutine = useDeleteRoutine(routine);
  const { title, status, publishedAt } = routine;
  if (status === 'draft' && publishedAt) return null;

  return (
    <RowGroup>
      {status === 'published' && (
        <ConfirmedAction action="unpublish" title={title} mutation={unpublishRoutine}>
          {(control) => <Row icon="visibility-off" color="accent" trailing={null} {...control} />}
        </ConfirmedAction>
      )}
      {status === 'draft' && (
        <ConfirmedAction action="deleteRoutine" title={title} mutation={deleteRoutine} onDone={onDeleted}>
          {(control) => <Row icon="delete" color="accent" trailing={null} {...control} />}
        </ConfirmedAction>
      )}
    </RowGroup>
  );
}
