import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import { type ReactNode, useState } from 'react';
import { usePlaces, useVoice } from '@/sync/hooks';
import { movePlace, renamePlace } from '@/sync/places';
import { Button, Row, Sheet, TextField } from '@/ui';
import { placeTitle } from '@/wording/places';

const MAX_NAME_LENGTH = 60;

interface Props {
  place: Place;
  onDelete: () => void;
  onClose: () => void;
}

export function PlaceSheet({ place, onDelete, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const count = usePlaces().length;
  const [name, setName] = useState(place.customName ?? '');
  const { id, sortOrder } = place;
  // Closing saves the name, so that nothing typed is lost.
  const close = (): void => {
    if (name !== (place.customName ?? '')) void renamePlace(id, name);
    onClose();
  };
  return (
    <Sheet visible title={placeTitle(voice, place)} onClose={close}>
      {!place.isCurrent && (
        <TextField
          label={t`Name`}
          value={name}
          placeholder={place.name}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setName}
          onSubmitEditing={close}
          clearable
        />
      )}
      <Row wrap>
        <Button
          kind="secondary"
          icon="up"
          label={t`Move up`}
          disabled={sortOrder === 0}
          onPress={() => void movePlace(id, sortOrder - 1)}
        />
        <Button
          kind="secondary"
          icon="down"
          label={t`Move down`}
          disabled={sortOrder === count - 1}
          onPress={() => void movePlace(id, sortOrder + 1)}
        />
      </Row>
      <Button kind="danger" icon="trash" label={t`Delete`} onPress={onDelete} />
      <Button label={t`Done`} onPress={close} />
    </Sheet>
  );
}
