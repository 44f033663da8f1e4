import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Routine, RoutineDetail } from '@glowstep/core/contract/routines';
import { findNextStep } from '@glowstep/core/progress/nextStage';
import { Button } from '../../components/buttons/Button';
import { Icon } from '../../components/icons/Icon';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { Screen } from '../../components/layout/Screen';
import { Tag } from '../../components/options/Tag';
import { Cover } from '../../components/routines/Cover';
import { QueryContent, type QueryState } from '../../components/states/QueryContent';
import { AppText } from '../../components/text/AppText';
import { formatDuration } from '../../locales/formatDuration';
import type { RootScreenProps } from '../../routes/params';
import { prefetchDeferredScreens } from '../../routes/deferredScreens';
import { useEntitlement, useIsPlayable } from '../../services/entitlement';
import { usePrefetchPracticeMedia } from '../../services/media';
import { useCachedRoutineSummary, useRoutine } from '../../services/routines';
import { useProgressByChapter } from '../progress/useProgressByChapter';
import { ChapterList } from './ChapterList';
import { useStartPractice } from './useStartPractice';

function StartButton({ routine, isLocked }: { routine: Routine; isLocked: boolean }) {
  const { t } = useTranslation('catalogue');
  const nextStep = findNextStep(routine, useProgressByChapter());
  const startPractice = useStartPractice(routine);
  usePrefetchPracticeMedia(routine.id, nextStep?.chapterId);
  const startLabel = nextStep
    ? t('routine.start', { number: nextStep.chapterNumber })
    : t('routine.startWhole');
  return (
    <Button label={isLocked ? t('routine.unlock') : startLabel} onPress={() => startPractice(nextStep)} />
  );
}

function RoutineOverview({
  routine,
  detailQuery,
}: {
  routine: Routine;
  detailQuery: QueryState<RoutineDetail>;
}) {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useNavigation();
  const isLocked = !useIsPlayable()(routine);
  // A subscriber must not see the Paywall while her entitlement is still loading.
  const isPaywallDue = !useEntitlement().isFetching && isLocked;
  const hasOpenedPaywall = useRef(false);

  useEffect(() => {
    if (!isPaywallDue || hasOpenedPaywall.current || !navigation.isFocused()) return;
    hasOpenedPaywall.current = true;
    navigation.navigate('Paywall');
  }, [isPaywallDue, navigation]);

  return (
    <HeroScreen
      hasBackButton
      heroShare={0.36}
      hero={<Cover coverUrl={routine.coverUrl} className="flex-1" />}
      footer={<StartButton routine={routine} isLocked={isLocked} />}
    >
      <View className="gap-2.5">
        <AppText variant="title">{routine.title}</AppText>
        <View className="flex-row flex-wrap gap-2">
          <Tag label={t(`common:style.${routine.style}`)} />
          <Tag label={t(`common:difficulty.${routine.difficulty}`)} />
          <Tag label={formatDuration(routine.durationMs)} />
        </View>
        <View className="flex-row items-center gap-1">
          <Icon name="music-note" size={16} color="quiet" />
          <AppText variant="caption" color="quiet" className="flex-1">
            {[routine.songCredit, t('routine.bpm', { bpm: routine.bpm })].filter(Boolean).join(', ')}
          </AppText>
        </View>
      </View>
      <QueryContent query={detailQuery}>
        {(detail) => <ChapterList routine={detail} isLocked={isLocked} />}
      </QueryContent>
    </HeroScreen>
  );
}

export function RoutineDetailScreen({ route }: RootScreenProps<'RoutineDetail'>) {
  const { t } = useTranslation('catalogue');
  const routineQuery = useRoutine(route.params.routineId);
  const summary = useCachedRoutineSummary(route.params.routineId);
  const routine = routineQuery.data ?? summary;

  useEffect(() => prefetchDeferredScreens(), []);

  if (routine) return <RoutineOverview routine={routine} detailQuery={routineQuery} />;
  return (
    <Screen title={t('routine.title')} hasBackButton>
      <QueryContent query={routineQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
