import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {usePlan} from '@core/workspace';
import type {PlanOffer} from '@domain';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  Icon,
  Row,
  Text,
  useConfirm,
  useToast,
} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {describePlanChange, formatMonthlyPrice, type PlanUsage} from '../services/planUsage';

interface OfferCardProps {
  offer: PlanOffer;
  usage: PlanUsage;
  isPurchasable: boolean;
}

export function OfferCard({offer, usage, isPurchasable}: OfferCardProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirm();
  const currentPlan = usePlan();
  const purchase = useCommand('purchasePlan');
  const {id, name, limits, features} = offer;
  const isCurrent = id === currentPlan.id;
  const benefits = [
    joinDetails(
      t('plan.limits.seatCount', {count: limits.seatCount}),
      t('plan.limits.numberCount', {count: limits.numberCount}),
    ),
    t('plan.limits.dailyCalls', limits),
    t('plan.limits.dailyMessages', limits),
    ...features.map(feature => t(`plan.features.${feature}`)),
  ];

  async function confirmPurchase() {
    const isConfirmed = await requestConfirmation({
      title: t('plan.confirmTitle', {name}),
      message: describePlanChange(currentPlan, offer, usage),
      confirmLabel: t('plan.confirm'),
    });
    if (isConfirmed && (await purchase.execute({planId: id})).isSuccess) {
      toast.showSuccess(t('plan.changed', {name}));
    }
  }

  return (
    <Card
      title={name}
      isSelected={isCurrent}
      trailing={isCurrent && <Badge tone="success" icon="check" label={t('plan.current')} />}>
      <Row gap="sm" align="baseline">
        <Text variant="display">{formatMonthlyPrice(offer)}</Text>
        <Caption>{t('plan.perMonth')}</Caption>
      </Row>
      <Column gap="sm">
        {benefits.map(benefit => (
          <Row key={benefit} gap="sm" align="flex-start">
            <Icon name="check" size={20} color="success" />
            <Text>{benefit}</Text>
          </Row>
        ))}
      </Column>
      {isPurchasable && !isCurrent && (
        <Button
          variant="tinted"
          label={t('plan.choose', {name})}
          isLoading={purchase.isPending}
          onPress={confirmPurchase}
        />
      )}
    </Card>
  );
}
