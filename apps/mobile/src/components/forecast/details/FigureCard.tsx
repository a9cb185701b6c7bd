import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, type IconName, Row, space, Stack, Text } from '@/ui';
import { spoken } from '@/wording/periods';

interface Props {
  title: string;
  icon: IconName;
  value: string;
  /** Set small beside the value. */
  unit?: string;
  /** What the value means, then any smaller notes. */
  words: (string | null | false)[];
  /** A shape that shows the value. */
  children?: ReactNode;
}

/** One figure with its word. A screen reader hears it as one phrase. */
export function FigureCard({ title, icon, value, unit, words, children }: Props): ReactNode {
  const [word, ...notes] = words.filter(Boolean);
  const align = children ? 'center' : 'start';
  return (
    <Card title={title} icon={icon}>
      <Stack
        accessible
        role="img"
        aria-label={spoken(title, unit ? `${value} ${unit}` : value, ...words)}
        align={children ? 'center' : 'flex-start'}
        gap="xs"
      >
        {children}
        <View style={{ maxWidth: '100%' }}>
          <Row
            wrap
            align="baseline"
            justify={children ? 'center' : 'flex-start'}
            style={{ columnGap: space.xs, rowGap: 0 }}
          >
            <Text variant="figure">{value}</Text>
            {unit !== undefined && (
              <Text variant="label" color="inkSoft">
                {unit}
              </Text>
            )}
          </Row>
          {word && (
            <Text variant="label" align={align}>
              {word}
            </Text>
          )}
          {notes.map((note, index) => (
            <Text key={index} variant="caption" color="inkSoft" align={align}>
              {note}
            </Text>
          ))}
        </View>
      </Stack>
    </Card>
  );
}
