import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from "@react-navigation/native";

type FlowScreen = "Pick" | "PrepChecklist" | "Cooking" | "Cleanup";

/**
 * Returns an action for the root stack that replaces everything above Home with `screens`, so that
 * going back never re-enters a finished part of the flow. A screen already in the stack is kept.
 */
export function resetStack(...screens: FlowScreen[]): (state: NavigationState) => NavigationAction {
  return (state) => {
    const homeRoute = { name: "Tabs", ...state.routes[0], params: { screen: "Home" } };
    const routes = screens.map(
      (name) => state.routes.find((route) => route.name === name) ?? { name },
    );
    return CommonActions.reset({ ...state, index: routes.length, routes: [homeRoute, ...routes] });
  };
}
