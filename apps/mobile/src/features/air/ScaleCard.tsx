import { useLingui } from '@lingui/react/macro';
import { AQI_BAND_TOPS, AQI_BANDS } from '@weather/core/air';
import type { AqiScale } from '@weather/core/device';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bandTone } from '@/components/air/tones';
import { useVoice } from '@/sync/hooks';
import { Card, radius, Row, space, Stack, Text, useTheme } from '@/ui';
import { aqiBandName } from '@/wording/air';
import { formatNumber, leftToRight } from '@/wording/figures';

/** The scale's bands, and how far the figures can be trusted. */
export function ScaleCard({ scale }: { scale: AqiScale }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { tones } = useTheme();
  const tops = AQI_BAND_TOPS[scale];
  return (
    <Card title={t`About the index`} icon="info">
      <Stack>
        {AQI_BANDS.map((band) => {
          const from = formatNumber(voice, (tops[band - 1] ?? -1) + 1);
          const range =
            band === AQI_BANDS.length - 1 ? `${from}+` : `${from}–${formatNumber(voice, tops[band])}`;
          const backgroundColor = tones[bandTone(band, scale)].fill;
          return (
            <Row key={band} gap="md" accessible>
              <View
                style={{ width: space.xl, height: space.md, borderRadius: radius.pill, backgroundColor }}
              />
              <Text variant="label" style={{ flex: 1 }}>
                {aqiBandName(voice, band, scale)}
              </Text>
              <Text variant="caption" color="inkSoft" style={{ flexShrink: 0 }}>
                {leftToRight(voice, range)}
              </Text>
            </Row>
          );
        })}
      </Stack>
      <Text variant="caption" color="inkSoft">
        {t`These figures come from a regional model, not a local monitor. Beside a busy road or a fire, the air can be worse.`}
      </Text>
      <Text variant="caption" color="inkSoft">
        {t`Sensitive people include children, older people, and anyone who is pregnant or has a heart or lung condition.`}
      </Text>
    </Card>
  );
}
