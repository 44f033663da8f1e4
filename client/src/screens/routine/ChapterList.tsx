import { useTranslation } from 'react-i18next';
import type { RoutineDetail } from '@glowstep/core/contract/routines';
import { getStage, NEXT_MODE } from '@glowstep/core/progress/nextStage';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { AppText } from '../../components/text/AppText';
import { formatDuration } from '../../locales/formatDuration';
import { useProgressByChapter } from '../progress/useProgressByChapter';
import { useStartPractice } from './useStartPractice';

const STAGE_ICONS = {
  notStarted: 'radio-button-unchecked',
  watched: 'timelapse',
  matched: 'timelapse',
  moved: 'check-circle',
} as const;

export function ChapterList({ routine, isLocked }: { routine: RoutineDetail; isLocked: boolean }) {
  const { t } = useTranslation(['catalogue', 'common']);
  const progress = useProgressByChapter();
  const startPractice = useStartPractice(routine);
  const lockIcon = isLocked ? <Icon name="lock" size={20} color="quiet" /> : undefined;
  const movedChapters = routine.chapters.filter(({ id }) => getStage(progress, id) === 'moved');

  function renderBestScore(chapterId: string) {
    const score = progress.get(chapterId)?.bestScore;
    return score ? <AppText variant="label">{t('routine.bestScore', { score })}</AppText> : undefined;
  }

  return (
    <>
      <RowGroup title={t('routine.chapters')}>
        {routine.chapters.map(({ id, title, startMs, endMs }) => {
          const stage = getStage(progress, id);
          const duration = formatDuration(endMs - startMs);
          return (
            <Row
              key={id}
              icon={STAGE_ICONS[stage]}
              iconColor={stage === 'moved' ? 'positive' : 'ink'}
              label={title}
              detail={stage === 'notStarted' ? duration : `${duration} · ${t(`common:stage.${stage}`)}`}
              trailing={lockIcon ?? renderBestScore(id)}
              onPress={() => startPractice({ chapterId: id, mode: NEXT_MODE[stage] })}
            />
          );
        })}
      </RowGroup>
      <RowGroup title={t('routine.challenges')}>
        <Row
          icon="all-inclusive"
          label={t('routine.whole')}
          detail={t('routine.wholeDetail')}
          trailing={lockIcon}
          onPress={() => startPractice(null)}
        />
        {movedChapters.map(({ id, title }) => (
          <Row
            key={id}
            icon="psychology"
            label={t('routine.fromMemory')}
            detail={title}
            trailing={lockIcon}
            onPress={() => startPractice({ chapterId: id, mode: 'memory' })}
          />
        ))}
      </RowGroup>
    </>
  );
}
