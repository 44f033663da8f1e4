import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ErrorText } from '../../../components/text/ErrorText';
import { showToast } from '../../../components/toast/showToast';
import { useSelectCoverFrame, type RoutineVersion } from '../../../services/studioChanges';
import { useStudioMessages } from '../shared/useStudioMessages';

interface CoverFrameButtonProps {
  routine: RoutineVersion;
  /** Returns the time of the visible frame on the routine's timeline. */
  getFrameTime: () => number;
}

export function CoverFrameButton({ routine, getFrameTime }: CoverFrameButtonProps) {
  const { t } = useTranslation('studio');
  const { describeError } = useStudioMessages();
  const { mutate: selectCoverFrame, isPending, error } = useSelectCoverFrame(routine);
  return (
    <>
      <ErrorText message={describeError(error)} />
      <Button
        variant="text"
        icon="photo-camera"
        label={t('cover.useFrame')}
        isBusy={isPending}
        onPress={() =>
          selectCoverFrame(getFrameTime(), { onSuccess: () => showToast('success', t('cover.changed')) })
        }
      />
    </>
  );
}
