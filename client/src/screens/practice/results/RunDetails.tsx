import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChapterResult, RunSummary } from '@glowstep/core/practice/runSummary';
import { getStage } from '@glowstep/core/progress/nextStage';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/rows/Row';
import { AppText } from '../../../components/text/AppText';
import { practiceActions } from '../../../store/practiceSlice';
import type { Tip } from '../../../tips/createTips';
import { useChapterId, useEngine, useLesson, usePracticeField } from '../PracticeContext';
import { BeatStrip } from './BeatStrip';

function TipRow({ kind, headline, hint, loop }: Tip) {
  const { sendAction } = useEngine();
  if (kind === 'praise') return <Row label={headline} icon="favorite" iconColor="matched" />;
  return (
    <Row
      label={headline}
      detail={hint ?? undefined}
      icon={loop ? 'repeat' : 'lightbulb'}
      iconColor="unmatched"
      onPress={loop ? () => sendAction(practiceActions.startDrill(loop)) : undefined}
    />
  );
}

function ChapterRow({ segment, result }: ChapterResult) {
  const { openChapter } = useLesson();
  return (
    <Row
      label={segment.title}
      icon={result.isPassed ? 'check-circle' : 'timelapse'}
      iconColor={result.isPassed ? 'matched' : 'unmatched'}
      onPress={() => openChapter(segment.chapterId, 'move')}
      trailing={
        <View className="flex-row items-center gap-1">
          <AppText testID="chapter-score" variant="label">
            {result.score ?? '–'}
          </AppText>
          <Icon name="chevron-right" />
        </View>
      }
    />
  );
}

/** The beats or chapters of a run, its tips, and the offer to dance a moved chapter from memory. */
export function RunDetails({ summary, tips }: { summary: RunSummary | null; tips: Tip[] }) {
  const { t } = useTranslation('practice');
  const { progress, openChapter } = useLesson();
  const chapterId = useChapterId();
  const mode = usePracticeField('mode');
  const chapters = summary?.chapters ?? [];
  const isMemoryOffered =
    summary?.isPassed && (mode === 'match' || mode === 'move') && getStage(progress, chapterId) === 'moved';

  const rows = [
    ...(mode === 'whole'
      ? chapters.map((chapter) => <ChapterRow key={chapter.segment.chapterId} {...chapter} />)
      : []),
    ...tips.map((tip) => <TipRow key={tip.text} {...tip} />),
    ...(isMemoryOffered
      ? [
          <Row
            key="memory"
            label={t('memory.offer')}
            detail={t('memory.message')}
            icon="auto-awesome"
            onPress={() => openChapter(chapterId, 'memory')}
          />,
        ]
      : []),
  ];
  return (
    <View>
      {summary && summary.score !== null && <BeatStrip />}
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : 'border-line'}>
          {row}
        </View>
      ))}
    </View>
  );
}
