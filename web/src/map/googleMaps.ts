// Fetched when a map is first shown.
export { GoogleMap } from './GoogleMap';
export { loadGoogleMaps } from './loadGoogleMaps';
