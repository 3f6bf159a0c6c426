import { act, render } from '@testing-library/react-native';

import { OpenedApp } from '~app/opened-app';

import type { TestApp } from './test-app';

/** Renders the whole app as the phone that the Jest project names, past onboarding unless told. */
export async function renderApp({ runtime }: TestApp, { isOnboarded = true } = {}) {
  await runtime.settings.update({ isOnboarded });
  render(<OpenedApp runtime={runtime} />);
  await act(() => runtime.database.read(async () => undefined));
}
