import { fitCamera, projectPosition, unprojectPoint } from './mercator';

describe('unprojectPoint', () => {
  it('reverses projectPosition', () => {
    expect(unprojectPoint(projectPosition({ lat: 23.588, lng: 58.383 }))).toEqual({
      lat: expect.closeTo(23.588, 6),
      lng: expect.closeTo(58.383, 6),
    });
  });
});

describe('fitCamera', () => {
  it('fits 1/8 of the equator into one tile at zoom 3', () => {
    const camera = fitCamera(
      [
        { lat: 0, lng: 0 },
        { lat: 0, lng: 45 },
      ],
      { width: 512, height: 512 },
    );

    expect(camera).toEqual({ center: { lat: 0, lng: 22.5 }, zoom: 3 });
  });

  it('limits the zoom for a single position', () => {
    expect(fitCamera([{ lat: 23, lng: 57 }], { width: 300, height: 400 }).zoom).toBe(11);
  });
});
