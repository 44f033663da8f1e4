import { useNavigation } from '@react-navigation/native';
import type { Routine } from '@glowstep/core/contract/routines';
import type { RootStackParams } from '../../routes/params';
import { useIsPlayable } from '../../services/entitlement';

type ChapterTarget = Omit<RootStackParams['Practice'], 'routineId'>;

/** Returns a function that opens a chapter, or the whole routine for null. A locked routine opens the Paywall. */
export function useStartPractice(routine: Routine): (target: ChapterTarget | null) => void {
  const navigation = useNavigation();
  const isPlayable = useIsPlayable();
  return (target) => {
    if (!isPlayable(routine)) navigation.navigate('Paywall');
    else if (target)
      navigation.navigate('Practice', {
        routineId: routine.id,
        chapterId: target.chapterId,
        mode: target.mode,
      });
    else navigation.navigate('WholeRoutine', { routineId: routine.id });
  };
}
