import {
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';

import type { Routes, Tab } from './routes';

/** Held outside React, so that sheets and alerts can open screens too. */
export const rootNavigator = createNavigationContainerRef<ParamListBase>();

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [Name, Routes[Name]?]
    : [Name, Routes[Name]];
}[keyof Routes];

/** Pushes a screen in the present tab. A double tap opens it once. */
export function openScreen(...[name, params]: Destination): void {
  const current = rootNavigator.getCurrentRoute();
  if (current?.name === name && JSON.stringify(current.params) === JSON.stringify(params)) return;
  rootNavigator.dispatch(StackActions.push(name, params));
}

/** Switches to a tab and goes back to the given screen in it. */
export function openInTab(tab: Tab, ...[screen, params]: Destination): void {
  rootNavigator.navigate(tab, { screen, params, pop: true });
}

export function closeScreens(count = 1): void {
  if (rootNavigator.canGoBack()) rootNavigator.dispatch(StackActions.pop(count));
}
