import MapFrame from './MapFrame';
import WebSurface from './web/WebSurface';

/** The town's map, drawn by MapLibre from our server's tiles. TownMap.js describes the props. */
export default function TownMap(props) {
  return <MapFrame {...props} Surface={WebSurface} />;
}
