import type { PlaceMatch } from '@weather/core/schema';
import { toPlace } from './places';
import { useStore } from './store';

export const selectPlace = (selectedId: string): void => useStore.setState({ selectedId });

export const openPreview = (match: PlaceMatch): void =>
  useStore.setState({ preview: { ...toPlace(match), id: 'preview' } });
