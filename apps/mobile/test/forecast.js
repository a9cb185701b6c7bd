import { act, screen } from '@testing-library/react-native';
import { fineForecast } from '@weather/core/testing';
import { renderApp } from './app';
import { reply } from './backend';
import { NOW } from './clock';
import { testPlace } from './places';

/** A place on UTC. */
export const TOWN = testPlace();

export const RAIN = { conditionCode: 'rain', precipMm: 1.5, precipProbPct: 80 };

/** Opens Home on one place with a fine week, changed as `fineForecast` changes it. */
export async function openForecast({ place = TOWN, now = NOW, ...changes } = {}) {
  reply('forecast', fineForecast({ now, zone: place.zone, ...changes }));
  await renderApp({ places: [place], now });
  await screen.findByText(/^Feels like/);
}

/** Legend List draws no rows until it has a size. This one has room for them all. */
export function layOutLists() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 4000, height: 4000 } };
  for (const list of screen.UNSAFE_root.findAll(({ type }) => type === 'RCTScrollView')) {
    act(() => list.props.onLayout?.({ nativeEvent }));
  }
}

/** Legend List ignores touches until its rows are measured, which never happens here. */
export function pressInList(node) {
  while (!node.props.onPress) node = node.parent;
  act(() => void node.props.onPress());
}
