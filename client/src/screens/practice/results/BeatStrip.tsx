import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { selectDrillPassage } from '@glowstep/core/practice/runSummary';
import { getDrillTempo } from '@glowstep/core/practice/tempos';
import { PASSING_SCORE } from '@glowstep/core/scoring/runScorer';
import type { BeatScore, RunResult } from '@glowstep/core/scoring/types';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { practiceActions } from '../../../store/practiceSlice';
import { useEngine, usePracticeField } from '../PracticeContext';

/** With more beats than this, full gaps would leave no room for the bars. */
const MAX_SPACED_BEAT_COUNT = 40;
const MIN_BAR_PERCENT = 15;

function isBeatMatched({ score }: BeatScore): boolean {
  return score !== null && score >= PASSING_SCORE;
}

function getBarClassName(beat: BeatScore): string {
  if (beat.score === null) return 'bg-line';
  return isBeatMatched(beat) ? 'bg-matched' : 'bg-unmatched';
}

function Bars({ beatScores }: Pick<RunResult, 'beatScores'>) {
  const { t } = useTranslation('practice');
  return (
    <View
      accessible
      role="img"
      aria-label={t('results.beats', {
        matched: beatScores.filter(isBeatMatched).length,
        total: beatScores.length,
      })}
      className={`h-8 flex-row items-end ${beatScores.length > MAX_SPACED_BEAT_COUNT ? 'gap-px' : 'gap-[3px]'}`}
    >
      {beatScores.map((beat) => (
        <View
          key={beat.startMs}
          className={`flex-1 rounded-[3px] ${getBarClassName(beat)}`}
          style={{ height: `${Math.max(MIN_BAR_PERCENT, beat.score ?? 0)}%` }}
        />
      ))}
    </View>
  );
}

/** The run beat by beat. When a passage needs work, one tap drills it. */
export function BeatStrip() {
  const results = usePracticeField('results');
  const beatScores = results.flatMap((result) => result.beatScores);
  const weakestPassage = selectDrillPassage(results);
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  const tempo = getDrillTempo(usePracticeField('tempo'));
  if (!weakestPassage) return <Bars beatScores={beatScores} />;
  return (
    <Pressable
      role="button"
      onPress={() => sendAction(practiceActions.startDrill({ range: weakestPassage, tempo }))}
      className="gap-1.5 active:opacity-60"
    >
      <Bars beatScores={beatScores} />
      <View className="flex-row items-center justify-center gap-1">
        <Icon name="play-circle" size={18} color="unmatched" />
        <AppText variant="captionStrong" color="unmatched" className="shrink">
          {t('drill.start')}
        </AppText>
      </View>
    </Pressable>
  );
}
