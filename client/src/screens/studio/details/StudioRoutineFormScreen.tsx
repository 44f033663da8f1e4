import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DIFFICULTIES, STYLES } from '@glowstep/core/contract/enums';
import { DEFAULT_MET_VALUE, routineDetailsSchema, type RoutineDetails } from '@glowstep/core/contract/studio';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Notice } from '../../../components/states/Notice';
import { FormTextField } from '../../../forms/FormTextField';
import { useFormatters } from '../../../locales/useFormatters';
import type { RootScreenProps } from '../../../routes/params';
import { useSaveDetails } from '../../../services/studioChanges';
import { useUploadFile, type NamedFile } from '../../../services/studioUploads';
import { FormScreen } from '../forms/FormScreen';
import { useStudioForm } from '../forms/useStudioForm';
import { Column, Columns } from '../shared/Columns';
import { RoutineLoader } from '../shared/RoutineLoader';
import { Section } from '../shared/Section';
import { ChipField } from './ChipField';
import { CoverSection } from './CoverSection';

const NEW_ROUTINE: RoutineDetails = {
  title: '',
  style: STYLES[0],
  difficulty: DIFFICULTIES[0],
  songCredit: '',
  isFree: false,
  bpm: null,
  metValue: DEFAULT_MET_VALUE,
};

function RoutineForm({
  routine,
  onSaved,
}: {
  routine?: StudioRoutine;
  onSaved: (routineId: string) => void;
}) {
  const { t } = useTranslation(['studio', 'common']);
  const { formatNumber } = useFormatters();
  const saveDetails = useSaveDetails(routine);
  const uploadFile = useUploadFile();
  // Form values are plain JSON, so the form holds only the file's URI, which makes it dirty.
  const [coverFile, setCoverFile] = useState<NamedFile | null>(null);

  const { title, style, difficulty, songCredit, isFree, bpm, metValue } = routine ?? NEW_ROUTINE;
  const form = useStudioForm({
    savedValues: {
      title,
      style,
      difficulty,
      songCredit,
      isFree,
      bpm: String(bpm ?? ''),
      metValue: formatNumber(metValue),
      coverUri: '',
    },
    revision: routine?.revision ?? 0,
    schema: routineDetailsSchema,
    mutation: saveDetails,
    toInput: (values) => routineDetailsSchema.cast(values, { stripUnknown: true }),
  });

  function handleCoverPick(file: NamedFile) {
    setCoverFile(file);
    void form.setFieldValue('coverUri', file.uri);
  }

  function handleFinished() {
    if (!saveDetails.data) return;
    // The overview shows the upload's progress and outcome.
    if (coverFile) void uploadFile({ routine: saveDetails.data, kind: 'cover' }, coverFile);
    onSaved(saveDetails.data.id);
  }

  return (
    <FormScreen
      title={t(routine ? 'details.title' : 'details.newTitle')}
      saveLabel={routine ? undefined : t('details.create')}
      form={form}
      mutation={saveDetails}
      isFinished={saveDetails.isSuccess}
      onFinished={handleFinished}
    >
      {routine?.status === 'published' && <Notice icon="public" message={t('details.liveNotice')} />}
      <Columns>
        <Column>
          <Section title={t('details.routine')}>
            <FormTextField name="title" label={t('details.name')} />
            <FormTextField
              name="songCredit"
              label={t('details.songCredit')}
              hint={t('details.songCreditHint')}
            />
            <ChipField
              name="style"
              label={t('details.style')}
              options={STYLES}
              getOptionLabel={(option) => t(`common:style.${option}`)}
            />
            <ChipField
              name="difficulty"
              label={t('details.difficulty')}
              options={DIFFICULTIES}
              getOptionLabel={(option) => t(`common:difficulty.${option}`)}
            />
            <SwitchRow
              label={t('details.free')}
              detail={t('details.freeHint')}
              value={form.values.isFree}
              onChange={(value) => void form.setFieldValue('isFree', value)}
            />
          </Section>
        </Column>
        <Column>
          <CoverSection
            coverUrl={routine?.coverUrl ?? null}
            pickedFile={coverFile}
            onPick={handleCoverPick}
          />
          <Section title={t('details.workout')}>
            <FormTextField
              name="bpm"
              label={t('beat.tempo')}
              hint={
                routine?.detectedBpm
                  ? t('details.bpmDetected', { bpm: routine.detectedBpm })
                  : t('details.bpmHint')
              }
              inputMode="numeric"
            />
            <FormTextField
              name="metValue"
              label={t('details.met')}
              hint={t('details.metHint')}
              inputMode="decimal"
            />
          </Section>
        </Column>
      </Columns>
    </FormScreen>
  );
}

export function StudioRoutineFormScreen({ route, navigation }: RootScreenProps<'StudioRoutineForm'>) {
  const openOverview = (routineId: string) => navigation.popTo('StudioRoutine', { routineId });
  if (!route.params?.routineId) return <RoutineForm onSaved={openOverview} />;
  return (
    <RoutineLoader routineId={route.params.routineId} hasForm>
      {(routine) => <RoutineForm routine={routine} onSaved={openOverview} />}
    </RoutineLoader>
  );
}
