import type { RootScreenProps } from '../../routes/params';
import { PracticeLoader } from './PracticeLoader';

export function PracticeScreen({ route, navigation }: RootScreenProps<'Practice'>) {
  const { routineId, chapterId, mode } = route.params;
  return (
    <PracticeLoader
      routineId={routineId}
      chapterId={chapterId}
      mode={mode}
      openChapter={(newChapterId, newMode) =>
        navigation.setParams({ chapterId: newChapterId, mode: newMode })
      }
    />
  );
}
