const UNITS_PER_DEGREE = 1e7;

function doubled(array) {
  const larger = new array.constructor(array.length * 2);
  larger.set(array);
  return larger;
}

/** The positions of millions of nodes, in 16 bytes each. Add them all, then `seal()`. */
export class NodeTable {
  count = 0;
  #ids = new Float64Array(1024);
  #lons = new Int32Array(1024);
  #lats = new Int32Array(1024);
  #sorted = true;

  add({ id, lat, lon }) {
    if (this.count === this.#ids.length) {
      [this.#ids, this.#lons, this.#lats] = [this.#ids, this.#lons, this.#lats].map(doubled);
    }
    if (this.count > 0 && id < this.#ids[this.count - 1]) this.#sorted = false;
    this.#ids[this.count] = id;
    this.#lons[this.count] = Math.round(lon * UNITS_PER_DEGREE);
    this.#lats[this.count] = Math.round(lat * UNITS_PER_DEGREE);
    this.count++;
  }

  seal() {
    if (this.#sorted) return;
    const ids = this.#ids;
    const order = new Uint32Array(this.count).map((_, i) => i).sort((a, b) => ids[a] - ids[b]);
    const reordered = (array) => array.slice(0, this.count).map((_, i) => array[order[i]]);
    [this.#ids, this.#lons, this.#lats] = [ids, this.#lons, this.#lats].map(reordered);
  }

  position(id) {
    const ids = this.#ids;
    let low = 0;
    let high = this.count - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    if (high < 0 || ids[low] !== id) return undefined;
    return [this.#lons[low] / UNITS_PER_DEGREE, this.#lats[low] / UNITS_PER_DEGREE];
  }
}
