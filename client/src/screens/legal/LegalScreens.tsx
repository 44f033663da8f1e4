import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';

function LegalScreen({ page }: { page: 'privacy' | 'terms' }) {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t(`${page}.title`)} hasBackButton>
      {t(`${page}.sections`, { returnObjects: true }).map(({ heading, text }) => (
        <Card key={heading} className="-mb-3 gap-1 p-4">
          <AppText variant="heading">{heading}</AppText>
          <AppText color="quiet">{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalScreen page="privacy" />;
}

export function TermsScreen() {
  return <LegalScreen page="terms" />;
}
