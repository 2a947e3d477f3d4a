import {useTranslation} from 'react-i18next';

import {combineResults, useCommand, useCommandQuery} from '@core/data';
import {usePlan} from '@core/workspace';
import {
  Banner,
  Button,
  CardSkeleton,
  QueryView,
  Screen,
  Section,
  useToast,
} from '@shared/components';

import {CurrentPlanCard} from '../components/CurrentPlanCard';
import {OfferCard} from '../components/OfferCard';
import {OperatorContact} from '../components/OperatorContact';
import {usePlanUsage} from '../hooks/usePlanUsage';
import {exceedsPlan} from '../services/planUsage';

export function PlanScreen() {
  const {t} = useTranslation();
  const toast = useToast();
  const plan = usePlan();
  const query = combineResults({
    usage: usePlanUsage(),
    catalog: useCommandQuery('getPlanCatalog', {}),
  });
  const restore = useCommand('restorePlan');

  async function restorePlan() {
    const result = await restore.execute({});
    if (result.isSuccess) {
      toast.showSuccess(t('plan.changed', {name: result.output.name}));
    }
  }

  return (
    <Screen title={t('plan.title')}>
      <QueryView query={query} skeleton={<CardSkeleton height={280} />}>
        {({usage, catalog: {offers, contactEmail}}) => (
          <>
            {exceedsPlan(usage, plan) && <Banner tone="warning" message={t('plan.overLimit')} />}
            <CurrentPlanCard usage={usage} />
            {contactEmail && <OperatorContact contactEmail={contactEmail} />}
            {offers.length > 0 && (
              <Section title={t('plan.plans')} hint={t('plan.plansHint')}>
                {offers.map(offer => (
                  <OfferCard
                    key={offer.id}
                    offer={offer}
                    usage={usage}
                    isPurchasable={!contactEmail}
                  />
                ))}
              </Section>
            )}
            <Button
              variant="outline"
              icon="restore"
              label={contactEmail ? t('plan.refresh') : t('plan.restore')}
              isLoading={restore.isPending}
              onPress={restorePlan}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
