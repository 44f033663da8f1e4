import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Entitlement } from '@glowstep/core/contract/entitlement';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { showToast } from '../../components/toast/showToast';
import { useFormatters } from '../../locales/useFormatters';
import { useEntitlement, useIsConfirmationOverdue, useIsSubscribed } from '../../services/entitlement';

function ActiveRow({ entitlement: { expiresAt, willRenew, managementUrl } }: { entitlement: Entitlement }) {
  const { t } = useTranslation(['subscription', 'common']);
  const { formatDate } = useFormatters();
  const date = expiresAt && formatDate(expiresAt);
  const detail = date ? t(willRenew ? 'status.renews' : 'status.ends', { date }) : undefined;
  const rowProps = { icon: 'verified', label: t('status.active'), detail } as const;

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast('error', t('common:errors.failed')));
  }

  if (!managementUrl) return <Row {...rowProps} />;
  return (
    <Row
      {...rowProps}
      role="link"
      trailing={<Icon name="open-in-new" />}
      onPress={() => openUrl(managementUrl)}
    />
  );
}

function StatusRow() {
  const { t } = useTranslation(['subscription', 'common']);
  const navigation = useNavigation();
  const { data: entitlement, isLoading } = useEntitlement();
  const isSubscribed = useIsSubscribed();
  const isConfirmationOverdue = useIsConfirmationOverdue();

  if (isLoading) return <Row icon="hourglass-empty" label={t('common:loading')} />;
  if (entitlement && isSubscribed) return <ActiveRow entitlement={entitlement} />;
  if (!entitlement || isConfirmationOverdue) {
    return <Row icon="cloud-off" label={t('status.unknown')} detail={t('status.reconnect')} />;
  }
  const hasLapsed = entitlement.productId !== null;
  return (
    <Row
      icon="lock-outline"
      label={t(hasLapsed ? 'status.lapsed' : 'status.none')}
      detail={t(hasLapsed ? 'status.resume' : 'title')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function SubscriptionSection() {
  const { t } = useTranslation('subscription');
  return (
    <RowGroup title={t('status.title')}>
      <StatusRow />
    </RowGroup>
  );
}
