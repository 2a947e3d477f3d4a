export {findUncontestedAgent} from './findUncontestedAgent';
export {routeWaitingCalls} from './routeWaitingCalls';
