import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {AvailableNumber} from '@domain';
import {useToast} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {hasErrorCode} from '@shared/i18n';

const EXPIRED_OFFER_CODES = ['numberUnavailable', 'numberPriceChanged'] as const;

interface NumberPurchaseOptions {
  onPurchased: (numberId: string) => void;
  /** The search results are out of date. */
  onOfferExpired: () => void;
}

export function useNumberPurchase({onPurchased, onOfferExpired}: NumberPurchaseOptions) {
  const {t} = useTranslation();
  const toast = useToast();
  const sheet = useDisclosure();
  const [offer, setOffer] = useState<AvailableNumber | null>(null);
  const command = useCommand('purchaseNumber', {errorDisplay: 'inline'});

  function selectOffer(selectedOffer: AvailableNumber) {
    command.clearError();
    setOffer(selectedOffer);
    sheet.open();
  }

  async function confirmPurchase(confirmedOffer: AvailableNumber) {
    const result = await command.execute({offer: confirmedOffer});
    if (result.isSuccess) {
      const isActive = result.output.state === 'active';
      sheet.close();
      toast.showSuccess(t(isActive ? 'numbers.buy.bought' : 'numbers.buy.ordered'));
      onPurchased(result.output.id);
    } else if (EXPIRED_OFFER_CODES.some(code => hasErrorCode(result.error, code))) {
      sheet.close();
      toast.showError(result.error);
      onOfferExpired();
    }
  }

  return {
    offer,
    isSheetOpen: sheet.isOpen,
    isPending: command.isPending,
    error: command.error,
    selectOffer,
    confirmPurchase,
    // The sheet stays open during a purchase, because it shows the outcome.
    closeSheet: () => !command.isPending && sheet.close(),
  };
}

export type NumberPurchase = ReturnType<typeof useNumberPurchase>;
