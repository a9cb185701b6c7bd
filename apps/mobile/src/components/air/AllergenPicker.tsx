import { useLingui } from '@lingui/react/macro';
import { POLLEN_TYPES, type PollenType } from '@weather/core/schema';
import type { ReactNode } from 'react';
import { useSettings, useVoice } from '@/sync/hooks';
import { changeSettings } from '@/sync/settings';
import { Chip, Row, Stack, Text } from '@/ui';
import { pollenName } from '@/wording/pollen';

function toggle(type: PollenType): void {
  void changeSettings(({ allergens }) => ({
    allergens: allergens.includes(type) ? allergens.filter((other) => other !== type) : [...allergens, type],
  }));
}

/** Edits the user's allergens, which are saved at each tap. */
export function AllergenPicker(): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { allergens } = useSettings();
  return (
    <Stack gap="md">
      <Text color="inkSoft">{t`Choose the pollen that bothers you. It comes first, and the day’s verdict is about it alone.`}</Text>
      <Row wrap role="group" aria-label={t`My allergens`}>
        {POLLEN_TYPES.map((type) => (
          <Chip
            key={type}
            label={pollenName(voice, type)}
            icon={allergens.includes(type) ? 'check' : 'plus'}
            selected={allergens.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
      </Row>
    </Stack>
  );
}
