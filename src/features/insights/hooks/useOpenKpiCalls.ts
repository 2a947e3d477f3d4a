import {useNavigation} from '@react-navigation/native';

import type {KpiSelection} from '@domain';

import type {KpiFilter} from '../services/kpiQueries';

/** Returns a function that opens the calls behind a figure. */
export function useOpenKpiCalls({scope, range}: KpiFilter): (selection: KpiSelection) => void {
  const navigation = useNavigation();
  return selection => navigation.navigate('KpiCalls', {scope, range, selection});
}
