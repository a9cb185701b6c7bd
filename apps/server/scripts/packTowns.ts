import { readGeoNames } from './geonames';
import { writeAtlas } from './output';

export function pack(): void {
  writeAtlas(
    'towns',
    readGeoNames().map(({ town }) => town),
  );
}
