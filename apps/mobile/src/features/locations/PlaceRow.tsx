import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlaceLook } from '@/components/forecast/PlaceSky';
import { useVoice, useWeather } from '@/sync/hooks';
import { selectPlace } from '@/sync/selection';
import { useStore } from '@/sync/store';
import { Card, IconButton, ListRow, Row, WeatherIcon } from '@/ui';
import { conditionName } from '@/wording/conditions';
import { formatTemp } from '@/wording/figures';
import { placeSubtitle, placeTitle } from '@/wording/places';

export function PlaceRow({ place, onEdit }: { place: Place; onEdit: () => void }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const tempC = useWeather(place).data?.current?.tempC ?? null;
  const { condition, isDay } = usePlaceLook(place);
  const isOff = useStore((state) => state.locationOff) && place.isCurrent;
  const name = placeTitle(voice, place);
  const show = (): void => {
    selectPlace(place.id);
    router.navigate('/');
  };
  return (
    <Card flush>
      <Row gap="xxs">
        <View style={{ flex: 1 }}>
          <ListRow
            leading={
              <WeatherIcon
                condition={condition}
                isDay={isDay}
                size={44}
                label={conditionName(voice, condition, isDay)}
              />
            }
            title={name}
            subtitle={isOff ? t`Location off` : placeSubtitle(voice, place)}
            value={formatTemp(voice, tempC)}
            trailing={null}
            onPress={show}
          />
        </View>
        <IconButton icon="more" label={t`Edit ${name}`} onPress={onEdit} />
      </Row>
    </Card>
  );
}
