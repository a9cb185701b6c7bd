import type { Place } from '@weather/core/device';
import type { WeatherNow } from '@weather/core/forecast';

export interface PlaceWeather {
  place: Place;
  weather: WeatherNow;
}
