import type { Settings } from '@weather/core/device';
import type { ReactNode } from 'react';
import { useSettings } from '@/sync/hooks';
import { changeSettings } from '@/sync/settings';
import { Segmented, Stack, Text } from '@/ui';

interface Props<Name extends keyof Settings> {
  name: Name;
  label: string;
  options: { value: Settings[Name]; label: string }[];
  hint?: string;
}

/** One setting with a few options. A choice is saved and applied at once. */
export function SettingChoice<Name extends keyof Settings>({
  name,
  label,
  options,
  hint,
}: Props<Name>): ReactNode {
  const value = useSettings()[name];
  return (
    <Stack gap="xs">
      <Text variant="strong">{label}</Text>
      <Segmented
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => void changeSettings({ [name]: chosen })}
      />
      {hint !== undefined && (
        <Text variant="caption" color="inkSoft">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
