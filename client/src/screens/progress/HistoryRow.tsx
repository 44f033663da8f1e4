import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/rows/Row';
import { useFormatters } from '../../locales/useFormatters';
import type { HistorySession } from '../../services/sessions';

interface HistoryRowProps {
  session: HistorySession;
  isFirst: boolean;
  isLast: boolean;
  onDelete: (session: HistorySession) => void;
}

/** One row of the history card. The list is virtualised, so each row draws its own part of the card. */
export function HistoryRow({ session, isFirst, isLast, onDelete }: HistoryRowProps) {
  const { t } = useTranslation(['progress', 'common']);
  const { formatDate, formatTempo } = useFormatters();
  const { chapterTitle, routineTitle, score, mode, tempo, durationSec, startedAt } = session;

  function formatDay(): string {
    if (isToday(startedAt)) return t('history.today');
    return isYesterday(startedAt) ? t('history.yesterday') : formatDate(startedAt, 'short');
  }

  const facts = [
    formatDay(),
    `${t(`common:mode.${mode}`)} ${formatTempo(tempo)}`,
    durationSec < 60
      ? t('history.seconds', { seconds: durationSec })
      : t('history.minutes', { minutes: Math.round(durationSec / 60) }),
  ];
  if (session.isRefused) facts.push(t('history.refused'));
  else if (session.pendingSync) facts.push(t('history.pending'));

  return (
    <View className={`bg-card pl-3.5 pr-1 ${isFirst ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl' : ''}`}>
      <View className={`mr-2.5 h-px ${isFirst ? 'bg-card' : 'bg-line'}`} />
      <Row
        label={score === null ? chapterTitle : `${chapterTitle} · ${score}`}
        detail={`${routineTitle}\n${facts.join(' · ')}`}
        trailing={
          <IconButton
            icon="delete-outline"
            label={t('history.delete', { title: chapterTitle })}
            onPress={() => onDelete(session)}
          />
        }
      />
    </View>
  );
}
