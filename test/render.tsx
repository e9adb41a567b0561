import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { AppProviders } from '@/app/AppProviders';
import type { Services } from '@/services/services';
import { updateSettings } from '@/stores/settingsStore';

import { createFakeServices } from './fakes/fakeServices';

/** Advances the fake clock and applies the resulting state updates. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressControl(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Presses a control of any role. The role of a bottom tab depends on the platform. */
export function pressByLabel(label: string | RegExp) {
  return pressElement(screen.getByLabelText(label));
}

/** Renders one component inside the providers, with no navigator. Returns the fake services. */
export async function renderComponent(element: ReactElement, overrides: Partial<Services> = {}) {
  const services = createFakeServices(overrides);
  render(element, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return services;
}

/** Renders the whole app with the stored settings as they are. Returns the fake services. */
export async function launchApp(overrides: Partial<Services> = {}) {
  const services = createFakeServices(overrides);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Like `launchApp`, with the safety notice already accepted. */
export function renderApp(overrides: Partial<Services> = {}) {
  updateSettings({ disclaimerVersionAccepted: 1 });
  return launchApp(overrides);
}
