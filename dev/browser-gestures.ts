/** Makes a mouse drag behave like a swipe on a phone. */
import { I18nManager } from 'react-native';

import { fakeLayoutDirection } from './fakes/system';

const MAX_PRESS_DISTANCE = 10;

// The photo carousel takes its swipe direction from this constant, which react-native-web lacks.
I18nManager.isRTL = fakeLayoutDirection.isRtl();

// The browser's drag and drop of an image would cancel the pointer events of a swipe.
document.addEventListener('dragstart', (event) => event.preventDefault());

// A mouse drag ends with a click, which would press the control under the pointer.
let pressStart = { x: 0, y: 0 };
document.addEventListener('mousedown', ({ x, y }) => (pressStart = { x, y }), { capture: true });
document.addEventListener(
  'click',
  (event) => {
    const isKeyboardClick = event.detail === 0;
    const distance = Math.hypot(event.x - pressStart.x, event.y - pressStart.y);
    if (!isKeyboardClick && distance > MAX_PRESS_DISTANCE) {
      event.stopPropagation();
    }
  },
  { capture: true },
);
