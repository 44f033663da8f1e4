import { createContext } from 'react';
import type { RoutineDetail } from '@glowstep/core/contract/routines';
import type { PracticeState } from '@glowstep/core/practice/practiceState';
import type { ProgressByChapter } from '@glowstep/core/progress/nextStage';
import { useRequiredContext } from '../../provider/useRequiredContext';
import type { RootStackParams } from '../../routes/params';
import { useAppSelector } from '../../store/hooks';
import type { Engine } from './engine/createEngine';

export type ChapterOpener = (chapterId: string, mode: RootStackParams['Practice']['mode']) => void;

interface Lesson {
  routine: RoutineDetail;
  progress: ProgressByChapter;
  openChapter: ChapterOpener;
}

export const LessonContext = createContext<Lesson | null>(null);
export const EngineContext = createContext<Engine | null>(null);

export function useLesson(): Lesson {
  return useRequiredContext(LessonContext, 'LessonContext');
}

export function useEngine(): Engine {
  return useRequiredContext(EngineContext, 'EngineContext');
}

/** One field of the practice state. The component renders again only when that field changes. */
export function usePracticeField<Name extends keyof PracticeState>(name: Name): PracticeState[Name] {
  return useAppSelector(({ practice }) => practice[name]);
}

/** The chapter being practised; for the whole routine, its first. */
export function useChapterId(): string {
  return usePracticeField('clip').segments[0].chapterId;
}

/** True from the countdown on, when the screen keeps only what a dancer needs. */
export function useIsDancing(): boolean {
  return useAppSelector(({ practice }) => practice.phase === 'countdown' || practice.phase === 'playing');
}
