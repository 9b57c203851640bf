import L from 'leaflet';
import { longitudeNear } from '../longitudes';

/** Places [lon, lat] on the copy of the world that is in view, so that nothing jumps at 180°. */
export const latLngInView = (map, [lon, lat]) => L.latLng(lat, longitudeNear(lon, map.getCenter().lng));

export const pointOf = (latLng) => [longitudeNear(latLng.lng, 0), latLng.lat];
