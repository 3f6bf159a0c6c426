import { CommonActions, type NavigationState } from '@react-navigation/native';

import { rootNavigator } from '@/shared/navigation';

type Route = NavigationState['routes'][number];

/** Takes screens out of every tab's stack at once, whichever tab is on show by now. */
function closeWhere(isClosed: (route: Route, above: Route | undefined) => boolean): void {
  for (const tab of rootNavigator.getRootState()?.routes ?? []) {
    const stack = tab.state as NavigationState | undefined;
    const routes = stack?.routes.filter((route, at) => !isClosed(route, stack.routes[at + 1]));
    if (!stack || !routes || routes.length === stack.routes.length) continue;
    rootNavigator.dispatch({
      ...CommonActions.reset({ ...stack, routes, index: routes.length - 1 }),
      target: stack.key,
    });
  }
}

/** Goes back to where Add or Edit was pressed, past the template picker. */
export const closeEditor = (key: string): void =>
  closeWhere(
    (route, above) => route.key === key || (route.name === 'TemplatePicker' && above?.key === key),
  );

export const closeScreensOfReminder = (id: string): void =>
  closeWhere(({ params }) => !!params && 'reminderId' in params && params.reminderId === id);
