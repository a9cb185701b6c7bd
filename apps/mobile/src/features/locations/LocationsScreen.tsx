import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { LocateButton } from '@/components/places/LocateButton';
import { usePlaces, useVoice } from '@/sync/hooks';
import { addPlace, removePlace } from '@/sync/places';
import { selectPlace } from '@/sync/selection';
import { Button, Card, IconButton, ListRow, Row, Screen, Text } from '@/ui';
import { placeSubtitle, placeTitle } from '@/wording/places';

const UNDO_MS = 5000;

function show(place: Place): void {
  selectPlace(place.id);
  router.navigate('/');
}

export function LocationsScreen(): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const places = usePlaces();
  const [removed, setRemoved] = useState<Place | null>(null);
  useEffect(() => {
    if (!removed) return;
    const timer = setTimeout(() => setRemoved(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [removed]);

  const undo = (place: Place): void => {
    setRemoved(null);
    void addPlace(place, place.sortOrder);
  };
  const undoBar = removed && (
    <Card>
      <Row wrap justify="space-between">
        <Text role="alert">{t`Place deleted`}</Text>
        <Button label={t`Undo`} onPress={() => undo(removed)} />
      </Row>
    </Card>
  );
  return (
    <Screen title={t`Locations`} footer={undoBar}>
      {places.map((place) => {
        const name = placeTitle(voice, place);
        return (
          <Card key={place.id} flush>
            <Row>
              <View style={{ flex: 1 }}>
                <ListRow
                  icon={place.isCurrent ? 'locate' : 'pin'}
                  title={name}
                  subtitle={placeSubtitle(voice, place)}
                  trailing={null}
                  onPress={() => show(place)}
                />
              </View>
              <IconButton
                icon="trash"
                label={t`Delete ${name}`}
                onPress={() => void removePlace(place.id).then((done) => done && setRemoved(place))}
              />
            </Row>
          </Card>
        );
      })}
      <Button icon="plus" label={t`Search for a city`} onPress={() => router.navigate('/search')} />
      {!places.some((place) => place.isCurrent) && <LocateButton />}
    </Screen>
  );
}
