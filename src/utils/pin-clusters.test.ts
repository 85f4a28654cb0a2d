import { buildMapPin } from '@test/builders/property-card';

import { clusterPins } from './pin-clusters';

const alHamra = buildMapPin({ id: 'al-hamra', lat: 23.12, lng: 57.29 });
const bahla = buildMapPin({ id: 'bahla', lat: 22.98, lng: 57.3 });
const salalah = buildMapPin({ id: 'salalah', lat: 17.02, lng: 54.09 });

describe('clusterPins', () => {
  it('groups only the pins whose markers would overlap', () => {
    const pinCounts = clusterPins([alHamra, bahla, salalah], 5).map(
      (cluster) => cluster.pins.length,
    );

    expect(pinCounts.sort()).toEqual([1, 2]);
  });

  it('separates a cluster at its expansion zoom', () => {
    const [cluster] = clusterPins([alHamra, bahla], 5);

    expect(clusterPins([alHamra, bahla], cluster?.expansionZoom ?? 0)).toHaveLength(2);
  });

  it('gives pins at one position no expansion zoom', () => {
    const clusters = clusterPins([alHamra, { ...alHamra, id: 'same-position' }], 5);

    expect(clusters).toEqual([expect.objectContaining({ expansionZoom: undefined })]);
  });
});
