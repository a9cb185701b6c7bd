import type { ReactNode } from 'react';
import { space, Stack, Text } from '@/ui';

/** Stands on the page above a grid of cards. */
export function SectionTitle({ title, note }: { title: string; note?: string | null }): ReactNode {
  return (
    <Stack gap="xxs" style={{ paddingHorizontal: space.sm, paddingTop: space.sm }}>
      <Text variant="headline" heading={2}>
        {title}
      </Text>
      {note && <Text color="inkSoft">{note}</Text>}
    </Stack>
  );
}
