export { searchPlaces } from './search';
export { placeAt } from './toMatch';
