import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { timelineSchema } from '@glowstep/core/contract/studio';
import type { StudioRoutine, StudioVideo } from '@glowstep/core/contract/studioResponses';
import { sortByStart } from '@glowstep/core/studio/chapterTimes';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { StateMessage } from '../../../components/states/StateMessage';
import { useFormatters } from '../../../locales/useFormatters';
import type { RootScreenProps } from '../../../routes/params';
import { useSaveTimeline } from '../../../services/studioChanges';
import { BeatSection } from '../forms/BeatSection';
import { toBeatCorrection, toBeatValues } from '../forms/beatValues';
import { FormScreen } from '../forms/FormScreen';
import { useStudioForm } from '../forms/useStudioForm';
import { VideoPreview } from '../preview/VideoPreview';
import { Column, Columns } from '../shared/Columns';
import { RoutineLoader } from '../shared/RoutineLoader';
import { SelectionSection } from './SelectionSection';
import { TimelineTrack } from './TimelineTrack';
import { useTimelineEditor, type TimelineValues } from './useTimelineEditor';

interface TimelineFormProps {
  routine: StudioRoutine;
  video: StudioVideo;
  onSaved: () => void;
}

function TimelineForm({ routine, video, onSaved }: TimelineFormProps) {
  const { t } = useTranslation('studio');
  const { formatNumber } = useFormatters();
  const saveTimeline = useSaveTimeline(routine);
  const savedValues: TimelineValues = {
    ...toBeatValues(video.beatGrid, formatNumber),
    chapters: sortByStart(routine.chapters).map(({ id, title, startMs, endMs }) => ({
      id,
      title,
      startMs,
      endMs,
    })),
  };
  const savedIds = new Set(routine.chapters.map(({ id }) => id));
  const form = useStudioForm({
    savedValues,
    revision: routine.revision,
    schema: timelineSchema,
    mutation: saveTimeline,
    toInput: (values) => ({
      ...toBeatCorrection(values, savedValues),
      chapters: values.chapters.map((chapter) => ({
        ...chapter,
        id: savedIds.has(chapter.id) ? chapter.id : undefined,
      })),
    }),
  });
  const editor = useTimelineEditor(form, video);

  return (
    <FormScreen
      title={t('timeline.title')}
      form={form}
      mutation={saveTimeline}
      isFinished={saveTimeline.isSuccess}
      onFinished={onSaved}
    >
      <Columns>
        <Column isWider>
          <Card>
            <View className="p-3.5">
              <VideoPreview playback={editor.playback} media={video} beatGrid={editor.beatGrid} />
            </View>
            <TimelineTrack editor={editor} video={video} />
          </Card>
        </Column>
        <Column>
          <SelectionSection editor={editor} />
          <BeatSection playback={editor.playback}>
            <Button
              variant="text"
              icon="auto-fix-high"
              label={t('timeline.proposeAgain')}
              onPress={editor.proposeAgain}
            />
          </BeatSection>
        </Column>
      </Columns>
    </FormScreen>
  );
}

export function StudioTimelineScreen({ route, navigation }: RootScreenProps<'StudioTimeline'>) {
  const { t } = useTranslation('studio');
  const { routineId } = route.params;
  const openOverview = () => navigation.popTo('StudioRoutine', { routineId });
  return (
    <RoutineLoader routineId={routineId} hasForm>
      {(routine) =>
        routine.video ? (
          <TimelineForm routine={routine} video={routine.video} onSaved={openOverview} />
        ) : (
          <Screen title={t('timeline.title')} hasBackButton>
            <StateMessage
              icon="videocam"
              title={t('timeline.noVideo')}
              action={{ label: t('timeline.openOverview'), onPress: openOverview }}
            />
          </Screen>
        )
      }
    </RoutineLoader>
  );
}
