import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/states/Notice';
import { useIsOnline } from '../../../services/connectivity';
import { useIsFfmpegMissing } from '../../../services/studio';

/** Says what keeps Studio from working, if anything does. */
export function StudioNotices() {
  const { t } = useTranslation('studio');
  const isOnline = useIsOnline();
  const isFfmpegMissing = useIsFfmpegMissing();
  if (!isOnline) return <Notice icon="cloud-off" message={t('offline')} />;
  return isFfmpegMissing ? <Notice icon="videocam-off" message={t('refusal.ffmpegMissing')} /> : null;
}
