import {useTranslation} from 'react-i18next';

import {formatPhone} from '@domain';
import {
  Button,
  Caption,
  CountryFlag,
  DetailRow,
  ErrorBanner,
  ListGroup,
  Sheet,
} from '@shared/components';

import {formatCapabilities, formatLocation, formatMonthlyCost} from '../formatNumberDetails';
import type {NumberPurchase} from '../hooks/useNumberPurchase';

export function PurchaseSheet({purchase}: {purchase: NumberPurchase}) {
  const {t} = useTranslation();
  const {offer} = purchase;
  if (!offer) {
    return null;
  }
  const price = formatMonthlyCost(offer);
  return (
    <Sheet
      isOpen={purchase.isSheetOpen}
      onClose={purchase.closeSheet}
      title={formatPhone(offer.e164)}
      subtitle={formatLocation(offer)}
      leading={<CountryFlag country={offer.country} />}
      footer={
        <>
          <ErrorBanner error={purchase.error} />
          <Button
            label={t('numbers.buy.confirm', {price})}
            isLoading={purchase.isPending}
            onPress={() => purchase.confirmPurchase(offer)}
          />
        </>
      }>
      <ListGroup variant="outlined">
        <DetailRow label={t('numbers.detail.capabilities')} value={formatCapabilities(offer)} />
        <DetailRow label={t('numbers.detail.monthlyCost')} value={price} />
      </ListGroup>
      <Caption>{t('numbers.buy.terms')}</Caption>
    </Sheet>
  );
}
