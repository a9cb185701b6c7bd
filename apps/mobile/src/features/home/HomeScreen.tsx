import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { PlaceForecast } from '@/components/forecast/PlaceForecast';
import { PlaceSky } from '@/components/forecast/PlaceSky';
import { NoPlaces } from '@/components/places/NoPlaces';
import { usePlaces, useSelectedPlace } from '@/sync/hooks';
import { selectPlace } from '@/sync/selection';
import { MotionGate } from '@/ui';
import { Pager } from './Pager';
import { PlaceSwitcher } from './PlaceSwitcher';

export function HomeScreen(): ReactNode {
  const places = usePlaces();
  const selected = useSelectedPlace();
  const index = Math.max(
    0,
    places.findIndex(({ id }) => id === selected?.id),
  );
  // The visible page is drawn first, and its neighbours when there is time.
  const settledIndex = useDeferredValue<number | null>(index, null);
  const place = places[index];
  if (!place) return <NoPlaces />;

  const goTo = (to: number): void => {
    const next = places[to];
    if (next && to !== index) selectPlace(next.id);
  };
  const pages = places.map((each, at) => {
    const isNear = at === index || (settledIndex !== null && Math.abs(at - settledIndex) <= 1);
    const content = isNear && (
      <MotionGate active={at === index}>
        <PlaceForecast place={each} />
      </MotionGate>
    );
    return { key: each.id, content };
  });
  return (
    <View style={{ flex: 1 }}>
      <Pager pages={pages} index={index} onChange={goTo} />
      {places.length > 1 && (
        <PlaceSky place={place}>
          <PlaceSwitcher places={places} index={index} onChange={goTo} />
        </PlaceSky>
      )}
    </View>
  );
}
