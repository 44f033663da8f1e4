import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { AppText } from '../../components/text/AppText';
import libraryLicences from './libraryLicences.json';

const ASSET_LICENCES = {
  'BlazePose, Google LLC': 'Apache-2.0',
  'Figtree, The Figtree Project Authors': 'OFL-1.1',
  'Material Icons, Google LLC': 'Apache-2.0',
};

function LicenceGroup({ title, licences }: { title: string; licences: Record<string, string> }) {
  return (
    <RowGroup title={title}>
      {Object.entries(licences).map(([name, licence]) => (
        <Row key={name} label={name} detail={licence} />
      ))}
    </RowGroup>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('licences.title')} hasBackButton>
      <AppText color="quiet">{t('licences.introduction')}</AppText>
      <LicenceGroup title={t('licences.assets')} licences={ASSET_LICENCES} />
      <LicenceGroup title={t('licences.libraries')} licences={libraryLicences} />
    </Screen>
  );
}
