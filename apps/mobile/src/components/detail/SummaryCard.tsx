import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, type IconName, Row, Stack, Text, useTextScale } from '@/ui';

const TEXT_MIN_WIDTH = 150;

/** For the shape that stands in while it loads. */
export const SUMMARY_HEIGHT = 140;

interface Props {
  title: string;
  icon: IconName;
  href: Href;
  picture: ReactNode;
  verdict: string;
  /** A null line is left out. */
  details: readonly (string | null)[];
}

/** A screen's verdict on Home, and the way into it. */
export function SummaryCard({ title, icon, href, picture, verdict, details }: Props): ReactNode {
  const lines = details.filter((line) => line !== null);
  return (
    <Card
      title={title}
      icon={icon}
      label={[title, verdict, ...lines].join('. ')}
      onPress={() => router.push(href)}
    >
      <Row wrap gap="lg">
        <View aria-hidden>{picture}</View>
        <Stack gap="xxs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: TEXT_MIN_WIDTH * useTextScale() }}>
          <Text variant="strong">{verdict}</Text>
          {lines.map((line) => (
            <Text key={line} variant="caption" color="inkSoft">
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}
