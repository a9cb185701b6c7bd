import type { ReactNode } from 'react';
import { Row, Stack, Text } from '@/ui';

interface Props {
  label: string;
  value: string;
  note?: string;
}

/** A labelled figure for a grid, which a screen reader reads as one. */
export function Fact({ label, value, note }: Props): ReactNode {
  return (
    <Stack gap="xxs" accessible>
      <Text variant="caption" color="inkSoft">
        {label}
      </Text>
      <Text variant="headline">{value}</Text>
      {note !== undefined && (
        <Text variant="caption" color="inkSoft">
          {note}
        </Text>
      )}
    </Stack>
  );
}

/** The same on one line, for a list. */
export function FactRow({ label, value }: Omit<Props, 'note'>): ReactNode {
  return (
    <Row wrap justify="space-between" accessible style={{ rowGap: 0 }}>
      <Text color="inkSoft">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}
