import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudioChapter, StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Button } from '../../../components/buttons/Button';
import { Dialog } from '../../../components/dialogs/Dialog';
import { Notice } from '../../../components/states/Notice';
import { showToast } from '../../../components/toast/showToast';
import { usePublishRoutine } from '../../../services/studioChanges';
import { getRefusal } from '../../../services/studioRefusals';
import { ActionBar } from '../shared/ActionBar';
import { useStudioMessages } from '../shared/useStudioMessages';
import { ChapterRow } from './ChapterRow';

interface ReviewDialogProps {
  routine: StudioRoutine;
  onPublish: () => void;
  onDismiss: () => void;
}

/** Lists what blocks publishing, or else the passages to look at. It follows the routine while jobs finish. */
function ReviewDialog({ routine, onPublish, onDismiss }: ReviewDialogProps) {
  const { t } = useTranslation(['studio', 'common']);
  const navigation = useNavigation();
  const { describeBlocker } = useStudioMessages();
  const { blockers } = routine;
  const isBlocked = blockers.length > 0;
  const listedChapters = routine.chapters.filter(({ id, warnings }) =>
    isBlocked ? blockers.some(({ chapter }) => chapter?.id === id) : warnings.length > 0,
  );
  const unblockedVerdict = listedChapters.length > 0 ? 'warnings' : 'ready';
  const verdict = isBlocked ? 'blocked' : unblockedVerdict;

  function openChapter({ id }: StudioChapter) {
    onDismiss();
    navigation.navigate('StudioChapter', { routineId: routine.id, chapterId: id });
  }

  return (
    <Dialog
      title={t(`publish.${verdict}.title`)}
      message={t(`publish.${verdict}.message`)}
      onDismiss={onDismiss}
    >
      {blockers
        .filter(({ chapter }) => chapter === null)
        .map((blocker) => (
          <Notice key={blocker.code} icon="info" message={describeBlocker(blocker)} />
        ))}
      {listedChapters.length > 0 && (
        <View>
          {listedChapters.map((chapter) => (
            <ChapterRow
              key={chapter.id}
              routine={routine}
              chapter={chapter}
              onPress={() => openChapter(chapter)}
            />
          ))}
        </View>
      )}
      {!isBlocked && <Button label={t(`publish.${unblockedVerdict}.confirm`)} onPress={onPublish} />}
      <Button variant="secondary" label={t('common:actions.close')} onPress={onDismiss} />
    </Dialog>
  );
}

export function PublishBar({ routine }: { routine: StudioRoutine }) {
  const { t } = useTranslation('studio');
  const { describeError } = useStudioMessages();
  const { mutateAsync, isPending, error } = usePublishRoutine(routine);
  const [isReviewing, setIsReviewing] = useState(false);
  const needsReview =
    routine.blockers.length > 0 || routine.chapters.some(({ warnings }) => warnings.length > 0);

  function publishRoutine() {
    setIsReviewing(false);
    mutateAsync().then(
      () => showToast('success', t('publish.done', { title: routine.title })),
      (refusedError: unknown) => setIsReviewing(getRefusal(refusedError)?.code === 'publishBlocked'),
    );
  }

  return (
    <ActionBar errorMessage={describeError(error)}>
      <Button
        icon="publish"
        label={t(routine.status === 'published' ? 'publish.changes' : 'publish.label')}
        variant={routine.chapters.length > 0 ? 'primary' : 'secondary'}
        isBusy={isPending}
        onPress={needsReview ? () => setIsReviewing(true) : publishRoutine}
      />
      {isReviewing && (
        <ReviewDialog routine={routine} onPublish={publishRoutine} onDismiss={() => setIsReviewing(false)} />
      )}
    </ActionBar>
  );
}
