import type { RootScreenProps } from '../../../routes/params';
import { RoutineLoader } from '../shared/RoutineLoader';
import { ChapterForm } from './ChapterForm';

export function StudioChapterScreen({ route, navigation }: RootScreenProps<'StudioChapter'>) {
  const { routineId, chapterId } = route.params;
  return (
    <RoutineLoader routineId={routineId} hasForm>
      {(routine) => (
        <ChapterForm
          key={chapterId}
          routine={routine}
          chapterId={chapterId}
          onAdded={(addedId) => navigation.setParams({ chapterId: addedId })}
          onClose={() => navigation.popTo('StudioRoutine', { routineId })}
        />
      )}
    </RoutineLoader>
  );
}
