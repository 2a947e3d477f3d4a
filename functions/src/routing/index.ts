export {routeWaitingCalls} from './routeWaitingCalls';
