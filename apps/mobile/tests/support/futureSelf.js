import { fireEvent, screen } from '@testing-library/react-native';
import { buildPremiumUserRecord, TODAY } from './records';
import { advanceTime, pressButton, renderApp } from './renderApp';

export const STATUS = { messagesLeft: 48, providerName: 'Acme AI', isSearchEnabled: true };

export function buildExchange(overrides) {
  return {
    id: 'exchange-1',
    question: 'Does it get easier?',
    reply: 'It gets quieter.',
    sources: [],
    isStopped: false,
    createdAt: `${TODAY}T08:00:00.000Z`,
    ...overrides,
  };
}

export function renderFutureSelf({ exchanges = [], records = [], routes, ...options } = {}) {
  return renderApp({
    screen: 'FutureSelf',
    records: [buildPremiumUserRecord(), ...records],
    routes: {
      'GET /future-self': () => STATUS,
      'GET /future-self/exchanges': () => ({ items: [...exchanges], nextCursor: null }),
      ...routes,
    },
    ...options,
  });
}

export async function giveConsent() {
  await screen.findByText('Who receives it');
  await pressButton('Agree and continue');
  await advanceTime(0);
}

export async function renderChat(options) {
  const services = await renderFutureSelf(options);
  await giveConsent();
  return services;
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}
