import type {NavigationAction, NavigationState, Router} from '@react-navigation/native';

/**
 * Makes goBack remove the screen that calls it. The stack router removes the top screen, which
 * after an awaited save can be an incoming call, or the screen that the user has returned to.
 */
export function targetGoBackAtSource<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      // Android back has no source.
      if (action.type !== 'GO_BACK' || !action.source) {
        return router.getStateForAction(state, action, options);
      }
      const isSourceOpen = state.routes.some(({key}) => key === action.source);
      return isSourceOpen
        ? router.getStateForAction(state, {...action, target: state.key}, options)
        : state;
    },
  };
}
