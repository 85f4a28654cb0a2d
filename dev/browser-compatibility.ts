/** Closes the gaps between react-native-web and a phone. */
import { TextInput } from 'react-native';

import { colors } from '@/constants/theme';

// BottomSheetTextInput calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const styleElement = document.createElement('style');
styleElement.textContent = `
  /* A multiline TextInput grows with its content. */
  textarea { field-sizing: content; }
  /* A Switch has its thumb inside its track, and keeps its thumbColor when checked. */
  div:has(> input[role='switch']) {
    width: 48px !important; height: 28px !important;
    > :nth-child(1) { height: 100%; border-radius: 14px !important; }
    > :nth-child(2) {
      top: 2px; width: 24px !important; height: 24px !important; margin-inline-start: 2px !important;
      background-color: ${colors.background} !important; box-shadow: none;
    }
    &:has(:checked) > :nth-child(2) { margin-inline-start: -26px !important; }
  }
  /* A Switch that is hidden from screen readers takes no focus. */
  [aria-hidden='true'] input[role='switch'] { display: none; }
`;
document.head.append(styleElement);
