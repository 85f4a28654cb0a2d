import { renderHookWithProviders } from '@test/render';
import { createMockServices } from '@test/services';
import { act } from '@testing-library/react-native';

import { type MapCamera, MUSCAT_CAMERA, OMAN_CAMERA } from '@/services/map';
import type { PermissionStatus } from '@/services/services';

import { useCenterOnUser } from './use-center-on-user';

const salalah = { lat: 17.02, lng: 54.09 };

/** Reports each of `cameras` before the position resolves, and returns the `onCenter` mock. */
async function reportCameras(
  cameras: MapCamera[],
  { permissionStatus = 'granted' as PermissionStatus, position = salalah } = {},
) {
  const services = createMockServices();
  services.location.getPermissionStatus.mockResolvedValue(permissionStatus);
  services.location.getCurrentPosition.mockResolvedValue(position);
  const onCenter = jest.fn();
  let reportedCamera: MapCamera | undefined;
  const { rerender } = renderHookWithProviders(() => useCenterOnUser(reportedCamera, onCenter), {
    services,
  });

  for (const camera of cameras) {
    reportedCamera = camera;
    rerender(undefined);
  }
  await act(async () => {});
  return onCenter;
}

describe('useCenterOnUser', () => {
  it('moves from the default camera to the user', async () => {
    expect(await reportCameras([MUSCAT_CAMERA])).toHaveBeenCalledWith(salalah);
  });

  it('waits for the first report of the map', async () => {
    expect(await reportCameras([])).not.toHaveBeenCalled();
  });

  it('keeps a camera that moved during the position fix', async () => {
    expect(await reportCameras([MUSCAT_CAMERA, OMAN_CAMERA])).not.toHaveBeenCalled();
  });

  it('keeps the default camera without the permission', async () => {
    const onCenter = await reportCameras([MUSCAT_CAMERA], { permissionStatus: 'undetermined' });

    expect(onCenter).not.toHaveBeenCalled();
  });

  it('keeps the default camera for a position outside Oman', async () => {
    const onCenter = await reportCameras([MUSCAT_CAMERA], { position: { lat: 51.5, lng: 0 } });

    expect(onCenter).not.toHaveBeenCalled();
  });
});
