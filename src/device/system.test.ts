import { I18nManager } from 'react-native';

import { layoutDirection } from './system';

test.each([true, false])('setRtl(%s) sets both allowRTL and forceRTL', (isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.setRtl(isRtl);

  expect(allowRtl).toHaveBeenCalledWith(isRtl);
  expect(forceRtl).toHaveBeenCalledWith(isRtl);
});
