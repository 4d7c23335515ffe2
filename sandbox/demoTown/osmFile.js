const ORIGIN = { lat: 57.42, lon: 33.18 };
const METRES_PER_DEGREE = 111_320;
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);

// Every key and value is our own constant text, none of which needs escaping.
const tagsXml = (tags = {}) =>
  Object.entries(tags)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');

/** Collects points, lines and areas as OpenStreetMap XML. Ways that share a point object join. */
export function createOsmFile() {
  const [nodes, ways, relations] = [[], [], []];
  const nodeIds = new WeakMap();

  function node(point) {
    if (!nodeIds.has(point)) {
      const lat = (ORIGIN.lat + point.y / METRES_PER_DEGREE).toFixed(7);
      const lon = (ORIGIN.lon + point.x / METRES_PER_DEGREE_EAST).toFixed(7);
      const start = `<node id="${nodes.length + 1}" lat="${lat}" lon="${lon}"`;
      nodes.push(point.tags ? `${start}>${tagsXml(point.tags)}</node>` : `${start}/>`);
      nodeIds.set(point, nodes.length);
    }
    return nodeIds.get(point);
  }

  function way(points, tags) {
    const references = points.map((point) => `<nd ref="${node(point)}"/>`).join('');
    return ways.push(`<way id="${ways.length + 1}">${references}${tagsXml(tags)}</way>`);
  }

  const area = (points, tags) => way([...points, points[0]], tags);

  function boundary(points, tags) {
    const member = `<member type="way" ref="${area(points)}" role="outer"/>`;
    const allTags = tagsXml({ type: 'boundary', boundary: 'administrative', ...tags });
    relations.push(`<relation id="${relations.length + 1}">${member}${allTags}</relation>`);
  }

  function toXml() {
    const head = ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6">'];
    return head.concat(nodes, ways, relations, '</osm>\n').join('\n');
  }

  return { node, way, area, boundary, toXml };
}
