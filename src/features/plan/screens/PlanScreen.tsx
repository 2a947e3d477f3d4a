import {useTranslation} from 'react-i18next';

import {combineResults, useCommand, useCommandQuery} from '@core/data';
import {usePlan} from '@core/workspace';
import {Banner, Button, ErrorCard, QueryView, Screen, Section, useToast} from '@shared/components';

import {CurrentPlanCard} from '../components/CurrentPlanCard';
import {OfferCard} from '../components/OfferCard';
import {OfferSkeleton} from '../components/OfferSkeleton';
import {OperatorContact} from '../components/OperatorContact';
import {usePlanUsage} from '../hooks/usePlanUsage';
import {exceedsPlan} from '../services/planUsage';

export function PlanScreen() {
  const {t} = useTranslation();
  const toast = useToast();
  const plan = usePlan();
  const usageQuery = usePlanUsage();
  const query = combineResults({usage: usageQuery, catalog: useCommandQuery('getPlanCatalog', {})});
  const restore = useCommand('restorePlan');

  async function restorePlan() {
    const result = await restore.execute({});
    if (result.isSuccess) {
      const {id, name} = result.output;
      if (id === plan.id) {
        toast.showInfo(t('plan.unchanged', {name}));
      } else {
        toast.showSuccess(t('plan.changed', {name}));
      }
    }
  }

  return (
    <Screen title={t('plan.title')}>
      {usageQuery.data && exceedsPlan(usageQuery.data, plan) && (
        <Banner tone="warning" message={t('plan.overLimit')} />
      )}
      <CurrentPlanCard usage={usageQuery} />
      <QueryView query={query} skeleton={<OfferSkeleton />} ErrorComponent={ErrorCard}>
        {({usage, catalog: {offers, contactEmail}}) => (
          <>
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
