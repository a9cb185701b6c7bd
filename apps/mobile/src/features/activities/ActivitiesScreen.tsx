import { useLingui } from '@lingui/react/macro';
import { bestFirst, favouritesFirst, type SportInputs, sportOutlooks } from '@weather/core/activities';
import type { Place } from '@weather/core/device';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSettings, useVoice } from '@/sync/hooks';
import { Grid, Icon, Settle, space, Stack, Text, useIsWide } from '@/ui';
import { sportsVerdict } from '@/wording/sports';
import { ActivityFrame } from './ActivityFrame';
import { SportTile } from './SportTile';

/** Two tiles a row on a phone and four on a wide screen, so that seven and the hint fill every row. */
const TILE_WIDTH = { narrow: 136, wide: 220 };

function SportGrid({ place, inputs }: { place: Place; inputs: SportInputs }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { sports } = useSettings();
  const isWide = useIsWide();
  const outlooks = sportOutlooks(inputs);
  const [best] = bestFirst(outlooks, sports);
  return (
    <>
      {best && <Text variant="headline">{sportsVerdict(voice, best, sports.length > 0)}</Text>}
      <Settle order={0}>
        <Grid minWidth={isWide ? TILE_WIDTH.wide : TILE_WIDTH.narrow}>
          {favouritesFirst(outlooks, sports).map((outlook) => (
            <SportTile
              key={outlook.sport}
              outlook={outlook}
              weather={inputs.weather}
              onPress={() => router.push(`/place/${place.id}/activities/${outlook.sport}`)}
            />
          ))}
          <Stack align="center" justify="center" style={{ flexGrow: 1, padding: space.md }}>
            <Icon name="starFilled" color="accent" />
            <Text variant="caption" color="inkSoft" align="center">
              {t`Star your sports to see them first, here and with the weather.`}
            </Text>
          </Stack>
        </Grid>
      </Settle>
    </>
  );
}

export function ActivitiesScreen({ place }: { place: Place }): ReactNode {
  const { t } = useLingui();
  return (
    <ActivityFrame place={place} title={t`Activities`}>
      {(inputs) => <SportGrid place={place} inputs={inputs} />}
    </ActivityFrame>
  );
}
