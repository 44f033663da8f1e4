import type { RootScreenProps } from '../../routes/params';
import { PracticeLoader } from './PracticeLoader';

export function WholeRoutineScreen({ route, navigation }: RootScreenProps<'WholeRoutine'>) {
  const { routineId } = route.params;
  return (
    <PracticeLoader
      routineId={routineId}
      chapterId="joined"
      mode="whole"
      openChapter={(chapterId, mode) => navigation.replace('Practice', { routineId, chapterId, mode })}
    />
  );
}
