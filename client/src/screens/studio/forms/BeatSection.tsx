import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeText } from '@glowstep/core/contract/timeField';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../forms/FormTextField';
import type { Playback } from '../preview/playback';
import { EvenRow } from '../shared/EvenRow';
import { Section } from '../shared/Section';
import type { BeatValues } from './beatValues';
import { TimeField } from './TimeField';

/** The fields of `BeatValues`, for the video that `playback` shows. */
export function BeatSection({ playback, children }: { playback: Playback; children?: ReactNode }) {
  const { t } = useTranslation('studio');
  const { values, setFieldValue } = useFormikContext<BeatValues>();
  return (
    <Section title={t('beat.title')} hint={t(values.exactBpm ? 'beat.hint' : 'beat.unknown')}>
      <EvenRow>
        <FormTextField name="exactBpm" label={t('beat.tempo')} inputMode="decimal" />
        <TimeField name="firstCountMs" label={t('beat.firstCount')} />
      </EvenRow>
      <Button
        variant="secondary"
        icon="looks-one"
        label={t('beat.setFirstCount')}
        onPress={() => setFieldValue('firstCountMs', formatTimeText(playback.getPosition()))}
      />
      {children}
    </Section>
  );
}
