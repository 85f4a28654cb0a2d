import { fitCamera, getWorldSize, isBelowArea, projectPosition, unprojectPoint } from './mercator';

describe('unprojectPoint', () => {
  it('reverses projectPosition', () => {
    expect(unprojectPoint(projectPosition({ lat: 23.588, lng: 58.383 }))).toEqual({
      lat: expect.closeTo(23.588, 6),
      lng: expect.closeTo(58.383, 6),
    });
  });
});

describe('fitCamera', () => {
  it('fits 1/32 of the equator into one tile at zoom 5', () => {
    const camera = fitCamera(
      [
        { lat: 0, lng: 0 },
        { lat: 0, lng: 11.25 },
      ],
      { width: 512, height: 512, offsetY: 0 },
    );

    expect(camera).toEqual({ center: { lat: 0, lng: 5.625 }, zoom: 5 });
  });

  it('limits the zoom for a single position', () => {
    expect(fitCamera([{ lat: 23, lng: 57 }], { width: 300, height: 400, offsetY: 0 }).zoom).toBe(
      11,
    );
  });

  it('puts the outermost positions on the edges of an offset area', () => {
    const positions = [
      { lat: 24, lng: 57 },
      { lat: 22, lng: 57 },
    ];

    const { center, zoom } = fitCamera(positions, { width: 200, height: 200, offsetY: -120 });

    const offsets = positions.map(
      (position) => (projectPosition(position).y - projectPosition(center).y) * getWorldSize(zoom),
    );
    expect(offsets).toEqual([expect.closeTo(-220), expect.closeTo(-20)]);
  });
});

describe('isBelowArea', () => {
  const area = { width: 200, height: 200, offsetY: -120 };
  const camera = fitCamera(
    [
      { lat: 24, lng: 57 },
      { lat: 22, lng: 57 },
    ],
    area,
  );

  it.each([
    [23, false],
    [22, false],
    [21.9, true],
  ])('for latitude %d returns %s when latitudes 22 to 24 are fitted', (lat, expected) => {
    expect(isBelowArea({ lat, lng: 57 }, camera, area)).toBe(expected);
  });
});
