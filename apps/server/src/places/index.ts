export { searchPlaces, warmPlaces } from './search';
export { placeAt } from './toMatch';
