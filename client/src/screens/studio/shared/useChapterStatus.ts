import { useTranslation } from 'react-i18next';
import type { StudioChapter, StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { useStudioMessages } from './useStudioMessages';

const STATUS_ICONS = {
  blocked: { icon: 'error', iconColor: 'accent' },
  processing: { icon: 'hourglass-top', iconColor: 'quiet' },
  warning: { icon: 'warning-amber', iconColor: 'ink' },
  ready: { icon: 'check-circle', iconColor: 'positive' },
} as const;

/** Whether a chapter can be published, as the icon and the detail of a `Row`. */
export function useChapterStatus(routine: StudioRoutine, { id, warnings }: StudioChapter) {
  const { t } = useTranslation('studio');
  const { describeBlocker, describeWarning } = useStudioMessages();
  const blockers = routine.blockers.filter(({ chapter }) => chapter?.id === id);

  function createStatus(status: keyof typeof STATUS_ICONS, messages: string[]) {
    return { status, ...STATUS_ICONS[status], detail: messages.join(' ') };
  }

  if (blockers.length > 0) {
    return createStatus(
      blockers[0].code === 'processing' ? 'processing' : 'blocked',
      blockers.map(describeBlocker),
    );
  }
  if (warnings.length > 0) return createStatus('warning', warnings.map(describeWarning));
  return createStatus('ready', [t('chapter.readyHint')]);
}
